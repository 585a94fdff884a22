# Advertising, public relations and professional writing for organisations.

- id: creative-director
  name: Creative director
  plural: creative directors
  near: [art-director, copywriter, designer]
  titles: [creative director, executive creative director, ecd, creative lead, head of creative, creative partner]
  heads: [chief creative officer]
  areas: [creative services, creative direction]
  duty: set the idea and look of a campaign or brand
  leads: approve creative work and commission its makers
  terms: [campaign concept, big idea, creative pitch, cannes lions, advertising campaign]
  buys: [illustration, photography, video production, music licensing]

- id: art-director
  name: Art director
  plural: art directors
  near: [creative-director, graphic-designer]
  titles: [art director, art buyer, head of art]
  areas: [art direction]
  duty: set the visual style and commission artists
  terms: [moodboard, photo shoot, key visual, visual concept, commissioning illustration]
  buys: [illustration, photography, retouching, typefaces]

- id: copywriter
  name: Copywriter
  plural: copywriters
  is: writer
  near: [content-marketing]
  titles: [copywriter, copy writer, head of copy, copy director, advertising writer, brand writer]
  areas: [copywriting]
  duty: write the words in ads, sites and emails
  terms: [website copy, tagline, sales page, ad copy, direct response]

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
  terms: [media plan, reach and frequency, out of home, tv advertising, demand side platform]
  buys: [advertising space, airtime, podcast advertising, billboards]

- id: advertising-sales
  name: Advertising sales executive
  plural: advertising sales executives
  is: sales
  near: [partnerships]
  titles: [advertising sales executive, ad sales manager, sponsorship sales manager]
  areas: [advertising sales, ad sales, media sales, sponsorship sales]
  at:
    - industries: [news, broadcasting, podcasts]
      titles: [advertising manager, advertising executive]
      areas: [advertising]
    - industries: [sports-teams, festivals, events]
      titles: [sponsorship manager]
      areas: [sponsorship, corporate partnerships]
  duty: sell ad space and sponsorships to brands
  terms: [rate card, media kit, ad inventory, sponsorship package, advertorial]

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
  terms: [shoot production, production budget, usage rights, studio resourcing, asset delivery]
  buys: [video production, photography, freelance creatives]

- id: public-relations
  name: PR specialist
  plural: PR specialists
  near: [marketing, public-affairs]
  titles: [pr specialist, publicist, press officer, press secretary, spokesperson, spokesman, spokeswoman, pr consultant, pr person, public information officer, media officer, media adviser, communications officer, attaché de presse, pressesprecher]
  heads: [chief communications officer]
  areas: [public relations, pr, communications, comms, corporate communications, media relations, publicity, external communications, strategic communications, corporate affairs, press office, analyst relations]
  at:
    - industries: [pr-agencies]
      titles: [account executive, account manager, account director, account supervisor, partner, principal, consultant, associate, director, vice president]
  duty: pitch stories to journalists and manage the press
  leads: own the public story and hire the PR agency
  terms: [press release, press coverage, media training, earned media, media pitch, getting press]
  buys: [media monitoring, pr agency, press release distribution]

- id: crisis-communications
  name: Crisis communications adviser
  plural: crisis communications advisers
  is: public-relations
  titles: [crisis communications adviser, crisis pr, reputation manager, crisis communications consultant]
  areas: [crisis communications, crisis comms, reputation management, issues management]
  duty: protect reputations when bad news breaks
  terms: [holding statement, bad press, media crisis, reputational damage, scandal]

- id: internal-communications
  name: Internal communications manager
  plural: internal communications managers
  near: [public-relations, human-resources]
  titles: [internal communications manager]
  areas: [internal communications, internal comms, employee communications, change communications]
  duty: keep staff informed and leaders heard
  terms: [all hands, staff newsletter, town hall meeting, intranet, leadership messaging]
  buys: [intranet software, employee app]

- id: speechwriter
  name: Speechwriter
  plural: speechwriters
  is: writer
  near: [public-relations]
  titles: [speechwriter, speech writer]
  areas: [speechwriting, executive communications]
  duty: write speeches and op-eds for leaders
  terms: [keynote speech, op-ed, talking points, rhetoric, prepared remarks]

- id: technical-writer
  name: Technical writer
  plural: technical writers
  is: writer
  near: [developer-relations]
  titles: [technical writer, technical author, documentation engineer, information developer, technical communicator, technical editor]
  areas: [technical writing, technical documentation, technical publications]
  duty: write manuals and product documentation
  terms: [api documentation, user guide, docs as code, dita, knowledge base]
