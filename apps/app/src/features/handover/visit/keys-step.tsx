import { recordHandover } from '@crm/domain/handover/contract'
import { t } from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import type { Visit } from '../../../data/visits/kept'
import { Button } from '../../../ui/button'
import { Card, Divided } from '../../../ui/card'
import { Dialog } from '../../../ui/dialog'
import { Input } from '../../../ui/form/input'
import { Row, Stack } from '../../../ui/layout'
import { Stepper } from '../../../ui/stepper'
import { Text } from '../../../ui/text'
import { amend, faultOf } from './values'

const MOST = { keys: 20, ofAKey: 99, meters: 10, digits: 30 }

export function KeysStep({ visit }: { visit: Visit }) {
  const { keys, meters } = visit
  return (
    <>
      <Card title={t`Keys handed over`} gap={0} style={{ paddingBottom: 8 }}>
        <Text size="small" color="muted">{t`At least one.`}</Text>
        <Divided>
          {keys.map(({ name, count }) => (
            <Stepper
              key={name}
              label={name}
              value={count}
              max={MOST.ofAKey}
              onChange={(next) =>
                amend(visit, (before) => ({ keys: replacing(before.keys, { name, count: next }) }))
              }
            />
          ))}
        </Divided>
        {keys.length < MOST.keys && (
          <AddAnother
            label={t`Another key`}
            onAdd={(name) => amend(visit, (before) => ({ keys: adding(before.keys, { name, count: 1 }) }))}
          />
        )}
      </Card>
      <Card title={t`Meter readings`} style={{ paddingBottom: 8 }}>
        <Row wrap spread gap={0} align="flex-end" style={{ rowGap: 12 }}>
          {meters.map(({ name, reading }) => (
            <Stack key={name} style={{ width: '48%' }}>
              <Input
                label={name}
                inputMode="decimal"
                autoComplete="off"
                maxLength={MOST.digits}
                value={reading}
                onChangeText={(next) =>
                  amend(visit, (before) => ({ meters: replacing(before.meters, { name, reading: next }) }))
                }
              />
            </Stack>
          ))}
        </Row>
        {meters.length < MOST.meters && (
          <AddAnother
            label={t`Another meter`}
            onAdd={(name) =>
              amend(visit, (before) => ({ meters: adding(before.meters, { name, reading: '' }) }))
            }
          />
        )}
      </Card>
    </>
  )
}

function replacing<Line extends { name: string }>(lines: Line[], line: Line): Line[] {
  return lines.map((each) => (each.name === line.name ? line : each))
}

function adding<Line extends { name: string }>(lines: Line[], line: Line): Line[] {
  return lines.some(({ name }) => name === line.name) ? lines : [...lines, line]
}

function AddAnother({ label, onAdd }: { label: string; onAdd: (name: string) => void }) {
  const [typed, setTyped] = useState<{ name: string; error?: string }>()

  function add({ name }: { name: string }) {
    const error = faultOf(recordHandover.body.shape.keys.element.shape.name, name)
    setTyped(error ? { name, error } : undefined)
    if (!error) onAdd(name.trim())
  }

  return (
    <Row style={{ marginLeft: -8 }}>
      <Button kind="quiet" icon={Plus} label={label} onPress={() => setTyped({ name: '' })} />
      {typed && (
        <Dialog
          title={label}
          footer={<Button kind="primary" grow label={t`Add`} onPress={() => add(typed)} />}
          onClose={() => setTyped(undefined)}
        >
          <Input
            autoFocus
            label={t`Name`}
            value={typed.name}
            error={typed.error}
            onChangeText={(name) => setTyped({ name })}
            onSubmitEditing={() => add(typed)}
          />
        </Dialog>
      )}
    </Row>
  )
}
