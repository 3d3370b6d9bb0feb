// This build holds time zone rules up to 2031, in 44 kB. Upgrading moment-timezone moves the range.
export { default } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
