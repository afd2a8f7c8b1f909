import { AVATAR_COLORS, PROJECT_COLORS, TEMPLATE_COLORS } from '@/constants/theme';

function selectColor(palette: readonly [string, ...string[]], key: string): string {
  const hash = [...key].reduce((sum, character) => (sum * 33 + character.charCodeAt(0)) % 65521, 0);
  return palette[hash % palette.length] ?? palette[0];
}

export function getAvatarColor(email: string): string {
  return selectColor(AVATAR_COLORS, email.toLowerCase());
}

export function getProjectColor(projectId: string): string {
  return selectColor(PROJECT_COLORS, projectId);
}

/** Cycles by index, so that neighbouring notes differ. */
export function getTemplateColor(index: number): string {
  return TEMPLATE_COLORS[index % TEMPLATE_COLORS.length] ?? TEMPLATE_COLORS[0];
}
