import { exact } from '../../numbers/exact';
import { HOUR } from './constants';
import { unit } from './measure';

const binaryBytes = (power: number) => exact(1024).pow(power).mul(8);

/** In bits. */
export const DATA_SIZE = {
  byte: unit('B', 8),
  kilobyte: unit('kB', 8e3),
  megabyte: unit('MB|mb', 8e6),
  gigabyte: unit('GB', 8e9),
  terabyte: unit('TB', 8e12),
  petabyte: unit('PB', 8e15),
  exabyte: unit('EB', 8e18),
  kibibyte: unit('KiB', binaryBytes(1)),
  mebibyte: unit('MiB', binaryBytes(2)),
  gibibyte: unit('GiB', binaryBytes(3)),
  tebibyte: unit('TiB', binaryBytes(4)),
  pebibyte: unit('PiB', binaryBytes(5)),
  exbibyte: unit('EiB', binaryBytes(6)),
  bit: unit('bit|b', 1),
  kilobit: unit('kbit|Kb', 1e3),
  megabit: unit('Mbit|Mb', 1e6),
  gigabit: unit('Gbit|Gb', 1e9),
  terabit: unit('Tbit|Tb', 1e12),
};

/** In bits a second. */
export const DATA_RATE = {
  megabitPerSecond: unit('Mbit/s|Mbps|Mb/s', 1e6),
  megabytePerSecond: unit('MB/s|MBps', 8e6),
  gigabitPerSecond: unit('Gbit/s|Gbps|Gb/s', 1e9),
  gigabytePerSecond: unit('GB/s|GBps', 8e9),
  kilobitPerSecond: unit('kbit/s|kbps|Kb/s', 1e3),
  kilobytePerSecond: unit('kB/s|kBps|KBps', 8e3),
  bitPerSecond: unit('bit/s|bps|b/s', 1),
  bytePerSecond: unit('B/s|Bps', 8),
  terabitPerSecond: unit('Tbit/s|Tbps', 1e12),
  kibibytePerSecond: unit('KiB/s', binaryBytes(1)),
  mebibytePerSecond: unit('MiB/s', binaryBytes(2)),
  gibibytePerSecond: unit('GiB/s', binaryBytes(3)),
  gigabytePerHour: unit('GB/h', exact(8e9).div(HOUR)),
};
