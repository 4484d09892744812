import { describe, expect, it } from 'vitest';
import { listWarnings, parseLines } from './fixtures.js';

const XML = `<?xml version="1.0"?>
<akomaNtoso xmlns="http://docs.oasis-open.org/legaldocml/ns/akn/3.0"><act>
  <meta><identification>
    <FRBRWork><FRBRuri value="/akn/in/act/2020/007"/><FRBRalias value="The Ferries Act, 2020"/></FRBRWork>
    <FRBRExpression><FRBRdate date="2024-03-01"/></FRBRExpression>
  </identification></meta>
  <preface><longTitle><p>An Act to regulate ferries.</p></longTitle></preface>
  <body><chapter><num>I</num><heading>GENERAL</heading>
    <crossHeading>Of tolls</crossHeading>
    <section><num>1.</num><heading>Tolls.-</heading>
      <subsection><num>(1)</num><content><blockList>
        <listIntroduction>A <i>toll</i><authorialNote><p>Subs. by Act 4 of 2022.</p></authorialNote> is due from&#8212;</listIntroduction>
        <item><num>(a)</num><p>carts &amp; cars.</p></item>
      </blockList></content></subsection>
    </section>
  </chapter></body>
  <attachments><attachment><heading>First Schedule</heading><doc><mainBody>
    <section><num>1.</num><content><p>Ganga.</p></content></section>
  </mainBody></doc></attachment></attachments>
</act></akomaNtoso>`;

describe('Akoma Ntoso', () => {
  it('reads the metadata', async () => {
    expect(await parseLines(XML)).toMatchObject({
      title: 'The Ferries Act, 2020',
      actNumber: '7 of 2020',
      longTitle: 'An Act to regulate ferries.',
      asOfDate: '2024-03-01',
    });
  });

  it("reads only the body's sections, with their provisions and notes", async () => {
    expect((await parseLines(XML)).sections).toMatchObject([
      {
        number: '1',
        heading: 'Tolls',
        text: '(1) A toll is due from—\n(a) carts & cars.',
        chapter: { label: 'Chapter I', title: 'General' },
        subheading: 'Of tolls',
        amendmentNotes: ['Subs. by Act 4 of 2022.'],
      },
    ]);
  });

  it('reads attachments as schedules', async () => {
    expect((await parseLines(XML)).schedules).toMatchObject([
      { title: 'First Schedule', text: '1. Ganga.' },
    ]);
  });

  it("ignores a converter's placeholder date", async () => {
    expect((await parseLines(XML.replace('2024-03-01', '1980-01-01'))).asOfDate).toBeNull();
  });

  it("prefers the printed act number to the URI's", async () => {
    const xml = XML.replace('<preface>', '<preface><p>Act, No. 5 of 2020</p>');

    expect(await parseLines(xml)).toMatchObject({ actNumber: '5 of 2020', notes: [] });
  });

  it('reads a date that is marked up as the first section as front matter', async () => {
    const dateSection = `<section><num>21st.</num><heading>March, 2020</heading>
      <content><p>Whereas ferries need a law:</p></content></section>`;

    expect(await parseLines(XML.replace('<body>', `<body>${dateSection}`))).toMatchObject({
      enactmentDate: '2020-03-21',
      preamble: 'Whereas ferries need a law:',
      sections: [{ number: '1' }],
    });
  });

  it('warns of a schedule that the file holds twice', async () => {
    const act = await parseLines(XML.replace(/<attachment>.*<\/attachment>/s, '$&$&'));

    expect(listWarnings(act)).toEqual(['duplicate_schedule']);
  });
});
