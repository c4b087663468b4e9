const words = (list: string): string[] => list.trim().split(/\s+/);

/** In the form of `headingKey`. Where a file has several of a kind, the earliest here is read. */
export const ROSTER_HEADINGS = {
  name: words(`
    fullname athletename ridername swimmername playername runnername participantname
    name names athlete athletes rider swimmer player runner skier skater driver racer
    participant competitor nomcomplet nom athlet sportler nombre nome atleta naam navn namn`),
  firstName: words(`
    firstname first givenname forename athletefirstname
    prenom vorname voornaam fornavn fornamn`),
  lastName: words(`
    lastname last surname familyname athletelastname nomdefamille nachname familienname
    apellido apellidos cognome achternaam efternavn etternavn efternamn`),
  chip: words(`
    chip chipid chipno chipnr chipnumber chipnummer chipcode
    transponder transponderid tag tagid puce`),
  team: words(`
    team teamname squad group equipe groupe mannschaft gruppe equipo squadra ploeg
    club clubname verein`),
  maxHr: words(`
    maxhr hrmax maximumhr maxheartrate maximumheartrate heartratemax mhr maxpulse
    fcmax hfmax maxhf maxpuls`),
};

const KINDS = Object.values(ROSTER_HEADINGS);

export function rosterScore(keys: string[]): number {
  const has = (headings: string[]): boolean =>
    keys.some(key => headings.includes(key));
  const {name, firstName, lastName} = ROSTER_HEADINGS;
  return [name, firstName, lastName].some(has) ? KINDS.filter(has).length : 0;
}
