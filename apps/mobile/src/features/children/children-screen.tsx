import { activeChildren, ageOn, byName, rateCentsOn } from '@childminder/core/children';
import Baby from 'lucide-react-native/icons/baby';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import {
  AddButton,
  Badge,
  EmptyState,
  Row,
  Screen,
  Section,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { scheduleSummary } from './schedule-summary';
import { childrenText } from './text';

export function ChildrenScreen(): ReactNode {
  const t = useText(childrenText);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const children = useRecords('child');
  const active = activeChildren(children);
  const archived = byName(children.filter((child) => child.archived));

  return (
    <Screen title={t.title} footer={<AddButton label={t.add} onPress={() => go.to('ChildForm')} />}>
      {children.length === 0 && <EmptyState icon={Baby} title={t.empty} text={t.emptyText} />}
      {active.length > 0 && (
        <>
          <Section>
            {active.map((child) => (
              <Row
                key={child.id}
                title={child.name}
                subtitle={`${t.age(ageOn(child.birthDate, today))} · ${scheduleSummary(child, format.language)}`}
                value={format.cents(rateCentsOn(child, today))}
                onPress={() => go.to('ChildForm', { id: child.id })}
              />
            ))}
          </Section>
          <Section>
            <Row
              icon={Users}
              title={t.group.title}
              subtitle={t.group.summary}
              onPress={() => go.to('GroupSize')}
            />
          </Section>
        </>
      )}
      {archived.length > 0 && (
        <Section>
          {archived.map(({ id, name }) => (
            <Row
              key={id}
              title={name}
              badge={<Badge text={t.archived} />}
              onPress={() => go.to('ChildForm', { id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
