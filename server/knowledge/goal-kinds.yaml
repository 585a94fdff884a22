# Why people look for other people. docs/matching.md describes the fields.
- id: raise
  cues: [raising, raise, fundraise, fundraising round, funding, funding round, investment for, investment in, invest in, backers,
    capital for, term sheet, cheque, safe round, on a safe, equity partner, bridge round, write checks, lead our round, financiers]
  roles: [Investor]
  servedBy: [investor, accelerator-manager, placement-agent]
  sectorFocus: 1
  usesContext: true
  favoursSeniors: true
  says:
    fits: "so could decide on your {stage|raise}"
    helps: "so could open a door for your {stage|raise}"
    knows: "so should grasp your pitch quickly"
- id: borrow
  cues: [loan, borrow, debt, line of credit, credit line, refinance, refinancing, working capital, overdraft, financing for, mortgage for]
  roles: [Lender]
  servedBy: [lender, finance-broker, mortgage-broker, project-finance, private-credit-investor]
  sectorFocus: 1
  usesContext: true
  says:
    fits: "so could take your financing request forward"
    helps: "so could point you to the right lender"
    knows: "so should understand what you are financing"
- id: grant
  cues: [grant, grant funding, funders, donors, donations, major gifts, philanthropic, that give to, that fund, who fund, finishing funds]
  roles: [Grant maker, Philanthropist]
  servedBy: [grant-maker, philanthropist]
  sectorFocus: 1
  usesContext: true
  says:
    fits: "so could have a say in funding your work"
    helps: "so could point you to the right funder"
    knows: "so should understand your cause"
- id: sponsor
  cues: [sponsors, sponsorship, to sponsor]
  roles: [Sponsorship manager, Marketing director]
  servedBy: [corporate-giving]
  sectorFocus: 0.6
  says:
    fits: "so could approve a sponsorship"
    helps: "so could point you to whoever holds the sponsorship budget"
    knows: "so should see the value of your offer"
- id: exit
  cues: [sell my business, sell our business, sell the business, sell my company, sell our company, sell the company, sell my practice,
    selling my business, selling our business, selling the business, selling my company, selling our company, selling the company,
    selling my practice, selling up, acquirers, get acquired, exit my, exit the business, buy my business, buy us]
  roles: [Business broker, Private equity investor, Corporate development]
  servedBy: [business-broker, investment-banker]
  sectorFocus: 1
  usesContext: true
  says:
    fits: "so could help you get the business sold"
    helps: "so could point you to a buyer"
    knows: "so should understand the business you are selling"
- id: sell
  cues: [sell to, selling to, sell into, selling into, sell direct to, pitch to, pitch, demo, prospects, sales leads, new clients,
    new customers, more clients, more customers, first customers, customers for, clients for, buyers for, to pilot, who'd pilot,
    would pilot, pilot sites, pilot customers, pilot with, to trial, design partners, stock our, stock my, carry our, carry my,
    stockists, offtakers, to license, who buys, who buy, that buy, who picks, who decides]
  offers: [sell, selling, we make, i make, we built, we've built, i built, we build, we supply, i supply, we provide, i provide,
    we offer, i offer, we manufacture, we produce, i grow, we grow, we do, we install, sales at, sales for, get my, get our, getting my, getting our]
  roles: [Decision maker]
  sectorFocus: 0.3
  favoursSeniors: true
  says:
    fits: "so could have a say in buying {offer|what you sell}"
    helps: "so could lead you to the buyer for {offer|what you sell}"
    knows: "so can judge {offer|your offer} from experience"
- id: supply
  cues: [to source, sourcing for, to buy, where to buy, quotes for, quote for, who can supply, to supply, who can make,
    to manufacture, who makes, who sells, who supplies, to rent, to outsource]
  roles: [Supplier]
  sectorFocus: 0.6
  usesContext: true
  says:
    fits: "so could get you a quote for {subject|your order}"
    helps: "so could put you through to whoever quotes for {subject|your order}"
    knows: "so should understand your order"
- id: partner
  cues: [partner with, partnering with, partnership with, partners for, collaborate, collaborators, collaboration, team up, joint venture,
    referral partners, refer patients, refer clients, send us referrals, to host, consortium, co market, distribution partners]
  roles: [Decision maker]
  servedBy: [distributor]
  sectorFocus: 0.6
  usesContext: true
  favoursSeniors: true
  says:
    fits: "so could agree to work with you"
    helps: "so could introduce your proposal"
    knows: "so would know what the partnership takes"
- id: hire
  cues: [hire, hiring, recruit, recruiting, vacancy, backfill, to join, candidates, to fill, first hire, full time, part time, staffing up]
  sectorFocus: 0.9
  usesContext: true
  says:
    fits: "which is the work you need done"
    helps: "which is close to the work you need done"
    knows: "which counts for the role you're filling"
- id: job
  cues: [a job, jobs, new job, job hunting, job search, job seeking, looking for work, find work, open to work, next role, new role,
    role at, roles at, roles in, role in, position at, position in, internship, apprenticeship, get hired, applying for, applying to,
    applied for, laid off, redundant, break into, breaking into, career change, changing careers, switch careers, move into, moving into,
    transition into, transitioning into, pivot into, to work at, to work for, to work in, referral to, referral at, referral from, refer me]
  roles: [Hiring manager]
  sectorFocus: 0.7
  says:
    fits: "so could hire you or put your name forward"
    helps: "so could refer you from the inside"
    knows: "so can tell you how to get in"
- id: press
  cues: [press coverage, media coverage, coverage, get press, some press, publicity, get featured, get reviewed, get on podcasts, write about us]
  roles: [Journalist]
  servedBy: [journalist, editor, creator, critic]
  sectorFocus: 1
  usesContext: true
  says:
    fits: "so could take up your story"
    helps: "so could pass your story to the right desk"
    knows: "so should see why your story matters"
- id: speaker
  cues: [speaker, keynote, keynote speaker, guest speaker, panelist, panellist, panel, to speak, guest lecture, guest lecturer, podcast guest, guests for, to give a talk]
  roles: [Speaker]
  sectorFocus: 1
  says:
    fits: "so could speak on {subject|it} from practice"
    helps: "so could bring a practitioner's view to your audience"
    knows: "so would have real stories for your audience"
- id: cofounder
  cues: [co found, start a company with]
  roles: [Co-founder candidate]
  sectorFocus: 1
  usesContext: true
  says:
    fits: "which your founding team needs"
    helps: "which could round out your founding team"
    knows: "which your founding team could build on"
- id: interview
  cues: [interview, interviewing, interviewees, user research, customer discovery, market research on, for my thesis, for my phd,
    for my dissertation, for my book, for an article, for a story, researching, survey, pick the brain, pick their brain, to shadow]
  sectorFocus: 0.4
  says:
    fits: "so can answer your questions first-hand"
    helps: "so could add a view to your research"
    knows: "which is what your research needs"
- id: advice
  cues: [advice, advise, help with, help me with, help us with, guidance, mentor, mentoring, mentorship, second opinion, sanity check,
    to review, walk me through, learn from, advisor, advisor wanted, expert]
  servedBy: [lawyer, consultant, adviser, accountant, tax-adviser, fractional-cfo, financial-adviser, insurance-broker, mediator,
    executive-coach, business-coach, career-coach, immigration-adviser]
  sectorFocus: 1
  usesContext: true
  says:
    fits: "so could advise you on {subject|this}"
    helps: "so could give you a first steer on {subject|this}"
    knows: "so can advise you from experience"
- id: meet
  sectorFocus: 0.5
  says:
    fits: "and you asked to meet {wanted|such people}"
    helps: "which is close to whom you asked to meet"
    knows: "which is the background you asked for"
