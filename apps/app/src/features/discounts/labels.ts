import { currentFormats } from '../../platform/language'

/** `10.6%`, rounded up so that a discount just past a limit never reads as the limit itself. */
export function discountShare(amount: number, price: number): string {
  return currentFormats().percent(price === 0 ? 0 : Math.ceil((amount * 1000) / price) / 10)
}
