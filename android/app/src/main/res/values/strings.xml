<resources>
    <string name="app_name">Skipbook</string>
</resources>
