import type { Certificate } from '@remanso/core/model/learning';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { printedSerial } from './serials';
import { certificates } from './tables';

type Source = Pick<Context, 'db' | 'settings'>;

export const verifyUrl = ({ settings }: Source, serial: string): string =>
  `${settings.PUBLIC_URL}/verify/${serial}`;

const toCertificate = (
  source: Source,
  { titleEn, titleEs, ...row }: typeof certificates.$inferSelect,
): Certificate => ({
  ...row,
  courseTitle: { en: titleEn, es: titleEs },
  issuedAt: row.issuedAt.toISOString(),
  verifyUrl: verifyUrl(source, row.serial),
});

export const listCertificates = async (
  source: Source,
  userId: string,
): Promise<Certificate[]> => {
  const rows = await source.db
    .select()
    .from(certificates)
    .where(eq(certificates.userId, userId))
    .orderBy(desc(certificates.issuedAt));
  return rows.map(row => toCertificate(source, row));
};

export const findCertificate = async (
  source: Source,
  serial: string,
): Promise<Certificate | undefined> => {
  const [row] = await source.db
    .select()
    .from(certificates)
    .where(eq(certificates.serial, printedSerial(serial)));
  return row && toCertificate(source, row);
};

export const correctCertificateName = async (
  source: Source,
  serial: string,
  name: string,
): Promise<Certificate> => {
  const [row] = await source.db
    .update(certificates)
    .set({ name })
    .where(eq(certificates.serial, printedSerial(serial)))
    .returning();
  if (!row) {
    throw new Refusal('not_found', `No certificate has the serial ${serial}.`);
  }
  return toCertificate(source, row);
};
