// Not randomUUID, which browsers withhold from a page served over plain HTTP on a local network.
export { v4 as newId } from 'uuid'
