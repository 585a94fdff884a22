# Why people look for other people. docs/matching.md describes the fields.
- id: raise
  cues: [raising, raise, fundraise, fundraising round, funding, funding round, investment for, investment in, invest in, backers,
    capital for, term sheet, cheque, safe round, on a safe, equity partner, bridge round, write checks, lead our round, financiers]
  roles: [Investor]
  soughtAt: [venture-capital, angel-groups, private-equity, family-offices, impact-investing]
  servedBy: [investor, accelerator-manager, placement-agent]
  signs: invest, write cheques and lead funding rounds
  sectorFocus: 1
  usesContext: true
  favoursSeniors: true
  aims: ["your {sector} {stage}", "your {stage}", "your raise for {offer}", "your raise"]
  says:
    fits: so could have a say in funding {aim}
    helps: so could open a door for {aim}
    knows: so should understand {aim} quickly
    seasoned: so has a record you can check before pitching {aim}
- id: borrow
  cues: [loan, borrow, debt, line of credit, credit line, refinance, refinancing, working capital, overdraft, financing for, mortgage for]
  roles: [Lender]
  servedBy: [lender, finance-broker, mortgage-broker, project-finance, private-credit-investor]
  signs: lend, underwrite and close loans
  sectorFocus: 1
  usesContext: true
  aims: ["your financing for {subject}", "your financing"]
  says:
    fits: so could take {aim} forward
    helps: so could point you to a lender for {aim}
    knows: so should understand {aim} quickly
    seasoned: so brings years of deals to {aim}
- id: grant
  cues: [grant, grant funding, funders, donors, donations, major gifts, philanthropic, that give to, that fund, who fund, finishing funds]
  roles: [Grant maker, Philanthropist]
  soughtAt: [foundations]
  servedBy: [grant-maker, philanthropist]
  signs: award grants and fund projects
  sectorFocus: 1
  usesContext: true
  aims: ["your work on {subject}", "your work"]
  says:
    fits: so could have a say in funding {aim}
    helps: so could point you to a funder for {aim}
    knows: so should understand {aim} quickly
    seasoned: so should know how to get {aim} funded
- id: sponsor
  cues: [sponsors, sponsorship, to sponsor]
  roles: [Sponsorship manager, Marketing director]
  servedBy: [corporate-giving]
  sectorFocus: 0.6
  aims: ["sponsorship for {offer}", "your sponsorship"]
  says:
    fits: so could have a say in {aim}
    helps: so could point you to the budget for {aim}
    knows: so should see the case for {aim}
    seasoned: so should know how {aim} gets approved
- id: exit
  cues: [sell my business, sell our business, sell the business, sell my company, sell our company, sell the company, sell my practice,
    selling my business, selling our business, selling the business, selling my company, selling our company, selling the company,
    selling my practice, selling up, acquirers, get acquired, exit my, exit the business, buy my business, buy us]
  roles: [Business broker, Private equity investor, Corporate development]
  servedBy: [business-broker, investment-banker]
  signs: buy and sell businesses, acquisitions
  sectorFocus: 1
  usesContext: true
  aims: ["selling your business in {subject}", "selling your business"]
  says:
    fits: so could help with {aim}
    helps: so could give you a lead on {aim}
    knows: which is useful for {aim}
    seasoned: so brings years of practice to {aim}
- id: sell
  cues: [sell to, selling to, sell into, selling into, sell direct to, pitch to, to pitch, to demo, prospects, paid pilot, sales leads, new clients,
    new customers, more clients, more customers, first customers, customers for, clients for, buyers for, to pilot, who'd pilot, who'd trial, approved vendor, approved supplier,
    would pilot, pilot sites, pilot customers, pilot with, to trial, design partners, stock our, stock my, carry our, carry my,
    stockists, offtakers, to license, who buys, who buy, that buy, who picks, who decides]
  offers: [sell, selling, we make, i make, we built, we've built, i built, we build, we supply, i supply, we provide, i provide,
    we offer, i offer, we manufacture, we produce, i grow, we grow, we do, we install, sales at, sales for, get my, get our, getting my, getting our]
  roles: [Decision maker]
  signs: own the budget, choose vendors and decide purchases
  sectorFocus: 0.3
  favoursSeniors: true
  aims: ["{offer}", "what you sell to {sectors}", "what you sell"]
  says:
    fits: so could have a say in buying {aim}
    helps: so could lead you to the buyer for {aim}
    knows: so can judge {aim} from experience
    seasoned: so should know who signs off on buying {aim}
- id: supply
  cues: [to source, sourcing for, to buy, where to buy, quotes for, quote for, who can supply, to supply, who can make,
    to manufacture, who makes, who sells, who supplies, to rent, to outsource]
  roles: [Supplier]
  signs: supply customers, take orders and quote
  sectorFocus: 0.6
  usesContext: true
  aims: ["{subject}", "your order"]
  says:
    fits: so could get you a quote for {aim}
    helps: so could put you through to whoever quotes for {aim}
    knows: so should understand your needs on {aim}
    seasoned: so should know what the firm can offer on {aim}
- id: partner
  cues: [partner with, partnering with, partnership with, partners for, collaborate, collaborators, collaboration, team up, joint venture,
    referral partners, refer patients, refer clients, send us referrals, to host, consortium, co market, distribution partners]
  roles: [Decision maker]
  servedBy: [distributor]
  signs: sign new partners and brands
  sectorFocus: 0.6
  usesContext: true
  favoursSeniors: true
  aims: ["a partnership on {subject}", "a partnership for {offer}", "the partnership you want"]
  says:
    fits: so could have a say in {aim}
    helps: so could introduce {aim}
    knows: which is useful for {aim}
    seasoned: so should know who could agree to {aim}
- id: hire
  cues: [hire, hiring, recruit, recruiting, vacancy, backfill, to join, candidates, to fill, first hire, full time, part time, staffing up]
  sectorFocus: 0.9
  usesContext: true
  aims: ["your search for {aRole}", "your search for someone who knows {subject}", "your search"]
  says:
    fits: which fits {aim}
    helps: which comes close to {aim}
    knows: which counts toward {aim}
    seasoned: a track record that counts toward {aim}
- id: job
  cues: [be hiring, are hiring, referral into, go in house, first job, a job, jobs, new job, job hunting, job search, job seeking, looking for work, find work, open to work, next role, new role,
    role at, roles at, roles in, role in, position at, position in, internship, apprenticeship, get hired, applying for,
    applied for, laid off, redundant, break into, breaking into, career change, changing careers, switch careers, move into, moving into,
    transition into, transitioning into, pivot into, to work at, to work for, to work in, referral to, referral at, referral from, refer me]
  roles: [Hiring manager]
  signs: hiring, recruit and grow the team
  sectorFocus: 0.7
  aims: ["your move to {company}", "your job search in {sector}", "your job search"]
  says:
    fits: so could hire or recommend you in {aim}
    helps: so could give you an inside referral for {aim}
    knows: so can advise you on {aim}
    seasoned: so should know who hires there, which helps with {aim}
- id: press
  cues: [press coverage, media coverage, coverage, get press, some press, publicity, get featured, get reviewed, get on podcasts, go on podcasts, as a guest, write about us]
  roles: [Journalist]
  servedBy: [journalist, editor, creator, critic]
  signs: write and report stories, cover a beat
  sectorFocus: 1
  usesContext: true
  aims: ["your story on {subject}", "your story"]
  says:
    fits: so could take up {aim}
    helps: so could pass {aim} to the right desk
    knows: so should see why {aim} matters
    seasoned: so has a body of work to read before pitching {aim}
- id: speaker
  cues: [speaker, keynote, keynote speaker, guest speaker, panelist, panellist, panel, to speak, guest lecture, guest lecturer, podcast guest, guests for, to give a talk]
  roles: [Speaker]
  signs: speak at conferences, give talks
  sectorFocus: 1
  aims: ["{subject}", "your topic"]
  says:
    fits: so could speak on {aim} from practice
    helps: so could bring a practitioner's view of {aim}
    knows: so would have real stories on {aim} for your audience
    seasoned: so has years of practice to draw on in a talk on {aim}
- id: cofounder
  cues: [co found, start a company with]
  roles: [Co-founder candidate]
  signs: open to co-founding, want to start a company
  sectorFocus: 1
  usesContext: true
  aims: ["your search for a co-founder who knows {subject}", "your co-founder search"]
  says:
    fits: which fits {aim}
    helps: which comes close to {aim}
    knows: which counts toward {aim}
    seasoned: a track record that counts toward {aim}
- id: interview
  cues: [interview, interviewing, interviewees, user research, customer discovery, market research on, for my thesis, for my phd,
    for my dissertation, for my book, for an article, for a story, researching, survey, pick the brain, pick their brain, to shadow]
  sectorFocus: 0.4
  aims: ["your research on {subject}", "your research with {roles}", "your research"]
  says:
    fits: so could give a first-hand account for {aim}
    helps: so could add a nearby view to {aim}
    knows: so has first-hand experience for {aim}
    seasoned: so has years of practice to draw on for {aim}
- id: advice
  cues: [advice, advise, help, how do i, how do we, how can i, how can we, who do i talk to, who should i talk to, who can fix, who can help, help with, help me with, help us with, guidance, mentor, mentoring, mentorship, second opinion, sanity check,
    to review, walk me through, learn from, advisor, advisor wanted, expert]
  servedBy: [lawyer, consultant, adviser, accountant, tax-adviser, fractional-cfo, financial-adviser, insurance-broker, mediator,
    executive-coach, business-coach, career-coach, immigration-adviser]
  signs: advise clients
  sectorFocus: 1
  usesContext: true
  aims: ["the advice you want from {aRole}", "advice on {subject}", "the advice you need"]
  says:
    fits: so could give you {aim}
    helps: so could point you toward {aim}
    knows: so can draw on that to give you {aim}
    seasoned: so can draw on years of practice to give you {aim}
- id: meet
  sectorFocus: 0.5
  aims: ["your search for {roles} in {sector}", "your search for {roles}", "your interest in {subject}", "your search for someone at {company}", "your goal"]
  says:
    fits: which fits {aim}
    helps: which comes close to {aim}
    knows: which counts toward {aim}
    seasoned: a track record that counts toward {aim}
