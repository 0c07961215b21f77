import type { Day } from '@crm/domain/calendar'
import { t } from '@lingui/core/macro'
import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Platform, Pressable, Text, View } from 'react-native'
import { currentFormats } from './language'

export interface DayInputProps {
  label: string
  value: Day | null
  onChange: (day: Day | null) => void
  min?: Day
  max?: Day
  textStyle: { color: string; fontFamily: string; fontSize: number }
  onFocus: () => void
  onBlur: () => void
}

export function DayInput({ label, value, onChange, min, max, textStyle, onFocus, onBlur }: DayInputProps) {
  const [picking, setPicking] = useState(false)
  function show(open: boolean) {
    setPicking(open)
    if (open) onFocus()
    else onBlur()
  }

  return (
    <View style={{ flex: 1 }}>
      <View style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => show(!picking)}
          style={{ flex: 1, paddingVertical: 11 }}
        >
          <Text style={textStyle}>{value ? currentFormats().longDay(value) : t`Choose a date`}</Text>
        </Pressable>
        {value !== null && (
          <Pressable role="button" hitSlop={12} onPress={() => onChange(null)}>
            <Text style={textStyle}>{t`Clear`}</Text>
          </Pressable>
        )}
      </View>
      {picking && (
        <DateTimePicker
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          timeZoneName="UTC"
          value={value ? new Date(value) : new Date()}
          minimumDate={min ? new Date(min) : undefined}
          maximumDate={max ? new Date(`${max}T23:59:59Z`) : undefined}
          onDismiss={() => show(false)}
          onValueChange={(_event, date) => {
            onChange(date.toISOString().slice(0, 10))
            show(false)
          }}
        />
      )}
    </View>
  )
}
