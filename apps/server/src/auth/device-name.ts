import Bowser from 'bowser';

const MAX_USER_AGENT_LENGTH = 300;

/** Such as "Chrome · Windows"; empty if nothing is known. The phone app has only its system's network stack. */
export function describeDevice(userAgent: string): string {
  if (userAgent.startsWith('okhttp/')) return 'App · Android';
  if (userAgent.includes(' CFNetwork/')) return 'App · iOS';
  if (!userAgent.startsWith('Mozilla/')) return '';
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return [browser.name, os.name].filter(Boolean).join(' · ');
}
