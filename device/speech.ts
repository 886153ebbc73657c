/** Neither method throws, and nothing waits for them. */
export interface Speech {
  /** Cuts off whatever was being said. `language` is a bare code such as "nl". */
  say(text: string, language: string): void;
  stop(): void;
}
