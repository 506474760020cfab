// Hermes implements both natively, but React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(latin1Text: string): string;
