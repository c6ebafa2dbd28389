import type {ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Section} from 'components/Section';
import {Signature} from 'components/Signature';
import {SkillLevelField} from 'components/SkillLevelField';
import {Text} from 'components/Text';
import {BOARD_ORIENTATIONS, LANGUAGE_SETTINGS} from 'domain/types';
import {getText} from 'i18n';
import {BackupSection} from './backup';
import styles from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

const CREDIT_TOPICS = ['results', 'physics', 'fonts', 'texts'] as const;

export function SettingsScene(): ReactElement {
  const {settings, version, updateSettings, goBack} = useSettingsViewModel();
  return (
    <Screen>
      <Header title={getText('settings.title')} onBack={goBack} />
      <ScrollArea contentContainerStyle={styles.content}>
        <Section title={getText('settings.preferences')}>
          <ChipGroup
            label={getText('settings.language')}
            options={LANGUAGE_SETTINGS}
            formatOption={language =>
              getText(`settings.languageName.${language}`)
            }
            value={settings.language}
            onChange={language => updateSettings({language})}
          />
          <ChipGroup
            label={getText('settings.orientation')}
            options={BOARD_ORIENTATIONS}
            formatOption={orientation =>
              getText(`settings.orientationName.${orientation}`)
            }
            value={settings.boardOrientation}
            onChange={boardOrientation => updateSettings({boardOrientation})}
          />
          <SkillLevelField
            value={settings.skillLevel}
            onChange={skillLevel => updateSettings({skillLevel})}
          />
        </Section>
        <BackupSection />
        <Section title={getText('app.noticeTitle')}>
          <Text color="muted">{getText('app.notice')}</Text>
        </Section>
        <Section title={getText('settings.privacyTitle')}>
          <Text color="muted">{getText('settings.privacy')}</Text>
        </Section>
        <Section title={getText('settings.creditsTitle')}>
          {CREDIT_TOPICS.map(topic => (
            <Text key={topic} variant="caption" color="muted">
              {getText(`settings.credits.${topic}`)}
            </Text>
          ))}
        </Section>
        <Signature text={getText('settings.version', {version})} />
      </ScrollArea>
    </Screen>
  );
}
