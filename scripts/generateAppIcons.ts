// Draws the app's mark, a gold crescent and star, as the store icon and as the adaptive icon and splash image.
import sharp from "sharp";

import { BACKGROUND_COLORS, COLORS } from "@/constants/colors";

const DEFINITIONS = `
  <linearGradient id="gold" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="${COLORS.jupiter}"/><stop offset="1" stop-color="${COLORS.gold}"/>
  </linearGradient>
  <radialGradient id="sky" cx="0.7" cy="0.2" r="1">
    <stop offset="0" stop-color="${BACKGROUND_COLORS.blue}"/><stop offset="1" stop-color="${COLORS.canvas}"/>
  </radialGradient>
  <mask id="crescent"><circle r="320" fill="white"/><circle cx="122" cy="-88" r="272" fill="black"/></mask>`;

const MARK = `
  <circle r="320" fill="url(#gold)" mask="url(#crescent)"/>
  <path transform="translate(138 -100)" fill="url(#gold)" d="M0-150Q18-18 150 0Q18 18 0 150Q-18 18-150 0Q-18-18 0-150Z"/>`;

/** Android masks an adaptive icon to its central 61%. */
const ADAPTIVE_ICON_SCALE = 0.74;

function renderImage(content: string): ReturnType<typeof sharp> {
  const attributes = 'xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024"';
  return sharp(Buffer.from(`<svg ${attributes}><defs>${DEFINITIONS}</defs>${content}</svg>`));
}

async function generateAppIcons(): Promise<void> {
  const sky = '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#sky)"/>';
  await renderImage(sky + MARK)
    .removeAlpha()
    .toFile("assets/images/icon.png");
  await renderImage(`<g transform="scale(${ADAPTIVE_ICON_SCALE})">${MARK}</g>`).toFile("assets/images/mark.png");
  // Android draws a notification icon from its alpha channel.
  await renderImage(`<g transform="scale(1.4)">${MARK.replaceAll("url(#gold)", "white")}</g>`)
    .resize(96)
    .toFile("assets/images/notification.png");
}

void generateAppIcons();
