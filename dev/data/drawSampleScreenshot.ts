const PALETTES = [
  {sky: '#86B6F8', surface: '#5BB266', ground: '#9A734E'},
  {sky: '#F7B98B', surface: '#4C9458', ground: '#7D5C3E'},
  {sky: '#27335F', surface: '#2F6B45', ground: '#4D3A2A'},
];
const BLOCK_SIZE = 60;

/** Returns a 960 × 540 block landscape as a base64 PNG. `index` varies the terrain and the time of day. */
export function drawSampleScreenshot(index: number): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: 960,
    height: 540,
  });
  const context = canvas.getContext('2d')!;
  const palette = PALETTES[index % PALETTES.length]!;
  context.fillStyle = palette.sky;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#FFF6D6';
  context.fillRect(720, 110, 80, 80);
  for (let x = 0; x < canvas.width; x += BLOCK_SIZE) {
    const y =
      (5 + Math.round(1.4 * Math.sin(x / 150 + index * 2 + 3))) * BLOCK_SIZE;
    context.fillStyle = palette.ground;
    context.fillRect(x, y, BLOCK_SIZE, canvas.height);
    context.fillStyle = palette.surface;
    context.fillRect(x, y, BLOCK_SIZE, BLOCK_SIZE * 0.6);
  }
  return canvas.toDataURL().replace('data:image/png;base64,', '');
}
