# How companies' names are written.
legalForms: [inc, incorporated, llc, llp, lp, ltd, limited, plc, pllc, pc, corp, corporation, co, company, and, gmbh, ag, kg,
  sa, sas, sarl, srl, spa, sl, bv, nv, ab, as, asa, oy, aps, pty, pte, pvt, kk, bhd, sdn, ltda]

# After a well-known name, these mean a part of that company.
unitWords: [group, holdings, international, global, worldwide, operations, services, solutions, systems, technologies,
  technology, labs, research, digital, cloud, partners, ventures, capital, management, markets, brands, stores, news, media,
  europe, emea, apac, asia, pacific, americas, america, north, latam, africa, middle, east, us, usa, uk, canada, australia,
  india, ireland, germany, deutschland, france, spain, italy, japan, china, singapore, brazil, mexico, of, the, com]

# Given as a company by people who share no employer.
noCompany: [self, self-employed, selfemployed, self employed freelance, freelance, freelancer, freelancing, independent,
  independent consultant, independent contractor, consultant, contractor, sole trader, sole proprietor, private practice,
  stealth, stealth startup, stealth mode, stealth mode startup, stealth ai startup, confidential, undisclosed, private,
  retired, unemployed, none, n/a, na, various, various companies, various clients, career break, open to work, home,
  personal, myself, student, tbd, unknown, selbstständig, freiberuflich, indépendant, autónomo, zzp]
