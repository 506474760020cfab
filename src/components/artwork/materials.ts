/** Top, left and right face colors, keyed by the character that scenes use. */
export const MATERIALS: Record<string, readonly [string, string, string]> = {
  g: ['#6FD08C', '#3FA864', '#2E8650'], // grass
  l: ['#4DBB74', '#2F9655', '#217543'], // leaves
  d: ['#C29A6B', '#A87C52', '#87613D'], // dirt
  s: ['#F3DFA2', '#DEC37A', '#C2A55C'], // sand
  w: ['#8CC4FF', '#5C9FF0', '#4682D8'], // water
  i: ['#FFFFFF', '#DCE5F2', '#B9C7DC'], // snow
  r: ['#B7BDC9', '#959CAB', '#777E8E'], // stone
  c: ['#FBC4DA', '#EE9BBD', '#D47BA1'], // cherry leaves
  t: ['#F0A672', '#D9824A', '#B86636'], // terracotta
  o: ['#4A3870', '#33255A', '#261A45'], // obsidian
  p: ['#C9A0FF', '#A868FF', '#8340E0'], // portal
  n: ['#C4574E', '#A03D37', '#7E2C29'], // netherrack
  v: ['#FFB13D', '#F28A1E', '#D46C12'], // lava
  e: ['#EFEBBB', '#D8D299', '#B8B178'], // end stone
  b: ['#6EA8FF', '#1560E0', '#0F47AB'], // marker
};
