import type { ReactNode } from 'react';
import { LanguageSwitch } from '@/features/settings/language-switch';
import { SignOutRow } from '@/features/sign-in/sign-out-row';
import {
  type FeatureRoutes,
  type MenuSection,
  Row,
  Screen,
  Section,
  useGo,
  useLanguage,
  useText,
} from '@/ui';
import { moreText } from './text';

const SECTIONS: readonly MenuSection[] = ['year', 'records', 'settings', 'account'];

export function MoreScreen({ routes }: { readonly routes: FeatureRoutes }): ReactNode {
  const t = useText(moreText);
  const language = useLanguage();
  // A screen that is listed here needs no parameters.
  const open = useGo().to as (name: string) => void;

  return (
    <Screen title={t.title}>
      {SECTIONS.map((section) => (
        <Section key={section} title={t.sections[section]}>
          {Object.entries(routes).map(([name, { menu }]) =>
            menu?.section === section ? (
              <Row
                key={name}
                icon={menu.icon}
                title={menu.label[language]}
                badge={menu.badge && <menu.badge />}
                onPress={() => open(name)}
              />
            ) : null,
          )}
        </Section>
      ))}
      <LanguageSwitch />
      <Section>
        <SignOutRow />
      </Section>
    </Screen>
  );
}
