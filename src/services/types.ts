import type {View} from 'react-native';

/** Paths are relative to the app's private directory. Text is UTF-8. */
export interface FileSystem {
  /** Resolves when the directory already exists. */
  createDirectory(path: string): Promise<void>;
  listFilenames(directoryPath: string): Promise<string[]>;
  readFile(path: string): Promise<string>;
  /** Not atomic: an interrupted write leaves a truncated file. */
  writeFile(path: string, text: string): Promise<void>;
  /** On iOS, rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves only when the file does not exist afterwards. */
  deleteFile(path: string): Promise<void>;
}

export interface ImageCapture {
  /** Resolves with a base64-encoded PNG. May never settle. */
  captureView(view: View): Promise<string>;
}

export interface TextFile {
  filename: string;
  text: string;
}

export interface PickedDocument {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Documents {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system's save dialog. Resolves with false when the user cancels. */
  saveJsonFile(file: TextFile): Promise<boolean>;
}

export interface Locale {
  /** ISO 639 codes, in the user's order of preference. */
  listLanguageCodes(): string[];
}

/** A share resolves when the user cancels the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Writes a temporary file and resolves with its URI. */
  writeImage(base64Png: string): Promise<string>;
  shareTextWithImage(text: string, imageUri: string): Promise<void>;
  shareJsonFile(file: TextFile): Promise<void>;
}

/** Android's system back button or gesture. */
export interface BackButton {
  /**
   * Replaces back navigation with `onPress` until the returned function is
   * called. Only the most recently added listener is called.
   */
  addListener(onPress: () => void): () => void;
}

export interface Haptics {
  playImpact: () => void;
}

export interface Services {
  fileSystem: FileSystem;
  imageCapture: ImageCapture;
  sharing: Sharing;
  backButton: BackButton;
  haptics: Haptics;
  documents: Documents;
  locale: Locale;
}
