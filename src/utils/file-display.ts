const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const ICONS_BY_EXTENSION = [
  [/\.pdf$/i, 'picture-as-pdf'],
  [/\.(xlsx?|ods|csv|numbers)$/i, 'table-chart'],
  [/\.(pptx?|odp|key)$/i, 'slideshow'],
  [/\.(docx?|odt|rtf|txt|md|pages)$/i, 'description'],
  [/\.(jpe?g|png|gif|webp|heic|svg)$/i, 'image'],
  [/\.(mp3|m4a|wav|ogg)$/i, 'audiotrack'],
  [/\.(mp4|mov|webm)$/i, 'movie'],
  [/\.(zip|7z|rar|gz)$/i, 'folder-zip'],
] as const;

export function getFileIcon(fileName: string) {
  return ICONS_BY_EXTENSION.find(([pattern]) => pattern.test(fileName))?.[1] ?? 'insert-drive-file';
}

/** Whole kilobytes, rounded up, below 1000 KB; otherwise megabytes with one decimal. */
export function scaleFileSize(sizeBytes: number) {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) return { unit: 'kilobytes', value: kilobytes } as const;
  return { unit: 'megabytes', value: Math.round((sizeBytes / MEGABYTE) * 10) / 10 } as const;
}
