export interface TextSharing {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
