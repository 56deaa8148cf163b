const WEB_ADDRESS = /^(https?:\/\/)?((?:[^\s/:@?#.\\]+\.)+[^\s/:@?#.\\]+(?::\d+)?(?:[/?#]\S*)?)$/i;

/** Where a website, as it was typed, can be opened. Nothing but a web page is ever opened, so any other text gives null. */
export function websiteUrl(typed: string | null) {
  const [, scheme = 'https://', rest] = WEB_ADDRESS.exec(typed ?? '') ?? [];
  return rest ? scheme.toLowerCase() + rest : null;
}
