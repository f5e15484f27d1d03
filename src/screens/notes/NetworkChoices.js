import { Section } from '../../components/Card';
import { CheckboxRow } from '../../components/Row';
import { NETWORKS } from '../../core/sitePosts/rules';
import { useAccount } from '../../stores/outbox';

export function NetworkChoices({ chosen, onChange }) {
  const kinds = Object.keys(NETWORKS);
  const set = (changed, on) =>
    onChange(kinds.filter((kind) => (kind === changed ? on : chosen.includes(kind))));
  return (
    <Section title="Also share a copy on" footnote="Copies link back to your blog, and are shortened to fit.">
      {kinds.map((kind) => (
        <NetworkChoice
          key={kind}
          kind={kind}
          value={chosen.includes(kind)}
          onChange={(on) => set(kind, on)}
        />
      ))}
    </Section>
  );
}

function NetworkChoice({ kind, value, onChange }) {
  const missing = useAccount(kind).data === null;
  return (
    <CheckboxRow
      title={NETWORKS[kind]}
      description={missing && 'Connect it in Accounts first.'}
      disabled={missing && !value}
      value={value}
      onChange={onChange}
    />
  );
}
