# Advertising, public relations and professional writing for organisations.

- id: creative-director
  name: Creative director
  plural: creative directors
  near: [art-director, copywriter, designer, brand-strategist, brand-designer]
  titles: [creative director, executive creative director, ecd, creative lead, head of creative, creative partner, directeur de création, director creativo, kreativdirektor]
  heads: [chief creative officer]
  areas: [creative services, creative direction]
  industries: [marketing-agencies]
  duty: set the idea and look of a campaign or brand
  leads: approve creative work and commission its makers
  terms: [campaign concept, big idea, creative pitch, cannes lions, advertising campaign, creative vision, creative team, integrated campaign, brand campaign, tv commercial, d&ad, clio, creative concept, campaign idea, brand film, creative review, creative department, brand storytelling, creative platform, super bowl ad, ad campaign]
  buys: [illustration, photography, video production, music licensing, animation, voiceover, freelance creatives]

- id: art-director
  name: Art director
  plural: art directors
  near: [creative-director, graphic-designer, brand-designer, photographer]
  titles: [art director, art buyer, head of art, directeur artistique, directrice artistique]
  areas: [art direction]
  duty: set the visual style and commission artists
  terms: [moodboard, photo shoot, key visual, visual concept, commissioning illustration, storyboard, campaign visuals, look and feel, print ad, visual storytelling, directing shoots, lookbook, editorial layout, scamps, visual language, campaign imagery, style frames, ad layout, visual direction, image selection]
  buys: [illustration, photography, retouching, typefaces]

- id: copywriter
  name: Copywriter
  plural: copywriters
  is: writer
  near: [content-marketing, content-designer, creative-director]
  titles: [copywriter, copy writer, head of copy, copy director, advertising writer, brand writer, texter, concepteur rédacteur, redactor publicitario]
  areas: [copywriting]
  duty: write the words in ads, sites and emails
  terms: [website copy, tagline, sales page, ad copy, direct response, web copy, email copy, landing page copy, sales copy, conversion copy, slogan, headline writing, product descriptions, tone of voice, brand voice, radio script, marketing copy, long form copy, sales letter, strapline, writing copy]

- id: media-planner
  name: Media planner
  plural: media planners
  near: [performance-marketing, marketing]
  titles: [media planner, media buyer, media director, media strategist, programmatic trader, media supervisor, advertising manager, advertising executive]
  areas: [media planning, media buying, programmatic, advertising, media investment, ad operations]
  at:
    - { industries: [marketing-agencies], titles: [investment director, buyer], areas: [media] }
  duty: choose where ads run and negotiate the rates
  leads: decide which outlets get the ad budget
  terms: [media plan, reach and frequency, out of home, tv advertising, demand side platform, media mix, media budget, dv360, trade desk, cpm, grp, connected tv, ooh, radio advertising, display advertising, ad trafficking, upfronts, media schedule, buying ads, ad placement, programmatic buying]
  buys: [advertising space, airtime, podcast advertising, billboards]

- id: advertising-sales
  name: Advertising sales executive
  plural: advertising sales executives
  is: sales
  near: [partnerships, media-planner]
  titles: [advertising sales executive, ad sales manager, sponsorship sales manager]
  areas: [advertising sales, ad sales, media sales, sponsorship sales, airtime sales, exhibition sales, digital ad sales]
  at:
    - industries: [news, broadcasting, podcasts]
      titles: [advertising manager, advertising executive]
      areas: [advertising]
    - industries: [sports-teams, festivals, events]
      titles: [sponsorship manager]
      areas: [sponsorship, corporate partnerships]
  duty: sell ad space and sponsorships to brands
  terms: [rate card, media kit, ad inventory, sponsorship package, advertorial, selling advertising, ad revenue, airtime sales, insertion order, advertiser relationships, selling sponsorship, native advertising, naming rights, display ads, classified ads, ad space, media packages, direct sold, exhibitor sales, commercial inventory]

- id: agency-producer
  name: Creative producer
  plural: creative producers
  near: [project-manager, film-producer]
  titles: [creative producer, agency producer, integrated producer, digital producer, traffic manager, creative operations manager]
  areas: [creative operations]
  at:
    - industries: [marketing-agencies, design-studios]
      titles: [producer, executive producer, head of production, studio manager]
  duty: get campaigns made on time and on budget
  terms: [shoot production, production budget, usage rights, studio resourcing, asset delivery, call sheet, pre-production meeting, triple bid, production schedule, talent buyout, commercial shoot, creative workflow, workfront, content production, creative resourcing, campaign delivery, production partners, job trafficking, ad production, vendor bids]
  buys: [video production, photography, freelance creatives]

- id: public-relations
  name: PR specialist
  plural: PR specialists
  near: [marketing, public-affairs, internal-communications, content-marketing]
  titles: [pr specialist, publicist, press officer, press secretary, spokesperson, spokesman, spokeswoman, pr consultant, pr person, public information officer, media officer, media adviser, communications officer, attaché de presse, pressesprecher, press agent, communicator, chargé de communication, responsable communication, public relations officer]
  heads: [chief communications officer]
  areas: [public relations, pr, communications, comms, corporate communications, media relations, publicity, external communications, strategic communications, corporate affairs, press office, analyst relations, press, kommunikation, unternehmenskommunikation, comunicación]
  at:
    - industries: [pr-agencies]
      titles: [account executive, account manager, account director, account supervisor, partner, principal, consultant, associate, director, vice president]
  industries: [pr-agencies]
  duty: pitch stories to journalists and manage the press
  leads: own the public story and hire the PR agency
  terms: [press release, press coverage, media training, earned media, media pitch, getting press, media coverage, pitching journalists, press kit, media list, press conference, pr campaign, pr strategy, cision, muck rack, cipr, prsa, press enquiries, media outreach, get featured, press launch, share of voice, media placements, press strategy, award submissions]
  buys: [media monitoring, pr agency, press release distribution, media database, media training, press photography]

- id: crisis-communications
  name: Crisis communications adviser
  plural: crisis communications advisers
  is: public-relations
  near: [public-affairs]
  titles: [crisis communications adviser, crisis pr, reputation manager, crisis communications consultant]
  areas: [crisis communications, crisis comms, reputation management, issues management]
  duty: protect reputations when bad news breaks
  terms: [holding statement, bad press, media crisis, reputational damage, scandal, crisis response, crisis plan, reputation repair, negative press, negative publicity, pr crisis, pr disaster, social media backlash, litigation pr, public apology, reactive statement, crisis simulation, reputational risk, online reputation, damage control, recall communications]
  buys: [media monitoring]

- id: internal-communications
  name: Internal communications manager
  plural: internal communications managers
  near: [public-relations, human-resources]
  titles: [internal communications manager]
  areas: [internal communications, internal comms, employee communications, change communications, colleague engagement]
  duty: keep staff informed and leaders heard
  terms: [all hands, staff newsletter, town hall meeting, intranet, leadership messaging, employee newsletter, staff communications, company announcements, message cascade, staffbase, workvivo, viva engage, employee voice, leadership communications, colleague communications, frontline communications, ceo updates, internal channels, internal campaigns, ioic]
  buys: [intranet software, employee app]

- id: speechwriter
  name: Speechwriter
  plural: speechwriters
  is: writer
  near: [public-relations, ghostwriter, political-staffer]
  titles: [speechwriter, speech writer]
  areas: [speechwriting, executive communications]
  duty: write speeches and op-eds for leaders
  terms: [keynote speech, op-ed, talking points, rhetoric, prepared remarks, writing speeches, write a speech, commencement address, stump speech, wedding speech, eulogy, teleprompter, executive voice, opening remarks, ted talk, speech drafting, ministerial speeches, debate prep, keynote script, acceptance speech]

- id: technical-writer
  name: Technical writer
  plural: technical writers
  is: writer
  near: [developer-relations, content-designer]
  titles: [technical writer, technical author, documentation engineer, information developer, technical communicator, technical editor]
  areas: [technical writing, technical documentation, technical publications, documentation]
  duty: write manuals and product documentation
  terms: [api documentation, user guide, docs as code, dita, knowledge base, user manual, release notes, madcap flare, framemaker, developer docs, help articles, product documentation, api reference, s1000d, structured authoring, installation guide, online help, instruction manual, readthedocs, help centre]
  buys: [documentation software]
