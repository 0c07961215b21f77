export type Permission = 'granted' | 'refused' | 'unasked'

export function permissionOf({ granted, status }: { granted: boolean; status: string }): Permission {
  return granted ? 'granted' : status === 'undetermined' ? 'unasked' : 'refused'
}
