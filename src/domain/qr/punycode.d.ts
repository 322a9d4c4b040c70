// The file path selects the npm package; the bare name is Node's deprecated built-in module.
declare module 'punycode/punycode.js' {
  export function toASCII(domain: string): string;
}
