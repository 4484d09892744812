import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Switches } from '.';

const SWITCH_LABELS: [keyof Switches, string][] = [
  ['delay', 'Delay'],
  ['offline', 'Offline'],
  ['refusal', 'Refuse writes'],
];

export function SwitchPanel({ switches }: { switches: StoreApi<Switches> }): ReactElement {
  const values = useStore(switches);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.panel}>
      <Pressable
        role="button"
        aria-label="API switches"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        hitSlop={8}
        style={styles.row}
      >
        <Text style={styles.label}>{isExpanded ? 'In-memory API ×' : 'API'}</Text>
      </Pressable>
      {isExpanded &&
        SWITCH_LABELS.map(([name, label]) => (
          <View key={name} style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <Switch
              aria-label={label}
              value={values[name]}
              onValueChange={(value) => switches.setState({ [name]: value })}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '45%',
    right: 0,
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
    backgroundColor: '#334155',
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    paddingHorizontal: 8,
  },
  label: { color: '#FFFFFF', fontSize: 12, fontWeight: '600' },
});
