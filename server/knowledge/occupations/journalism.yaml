# News, magazines, broadcasting and independent creators.

- id: journalist
  name: Journalist
  plural: journalists
  near: [editor, creator]
  titles: [journalist, reporter, correspondent, columnist, staff writer, feature writer, contributing writer, news writer, freelance journalist, investigative journalist, data journalist, foreign correspondent, bureau chief, fact checker, journaliste, periodista, giornalista, redakteur]
  areas: [journalism]
  at:
    - { industries: [news], titles: [writer, contributor, author, producer] }
  duty: find and report stories
  leads: decide which stories get covered
  terms: [news story, reporting beat, press coverage, feature article, scoop, byline]

- id: business-journalist
  name: Business journalist
  plural: business journalists
  is: journalist
  near: [technology-journalist, trade-journalist]
  titles: [business journalist, business reporter, business editor, business correspondent, financial journalist, finance reporter, markets reporter, economics correspondent, economics editor, personal finance writer, city editor]
  duty: report on companies, money and markets
  terms: [company news, earnings coverage, deal news, executive interview, business press]

- id: technology-journalist
  name: Technology journalist
  plural: technology journalists
  is: journalist
  near: [business-journalist]
  titles: [technology journalist, tech journalist, tech reporter, technology reporter, technology editor, tech editor, technology correspondent, startup reporter, ai reporter, venture capital reporter, cybersecurity reporter]
  duty: report on technology and startups
  terms: [funding announcement, launch coverage, product review, embargo, tech press]

- id: science-journalist
  name: Science journalist
  plural: science journalists
  is: journalist
  titles: [science journalist, science writer, science reporter, science editor, science correspondent, health reporter, health journalist, health editor, health correspondent, medical journalist, climate reporter, climate journalist, environment correspondent, environment reporter]
  duty: report on science, health and the environment
  terms: [research coverage, explainer, science communication, study findings, expert comment]

- id: political-journalist
  name: Political journalist
  plural: political journalists
  is: journalist
  titles: [political journalist, political reporter, politics reporter, political correspondent, political editor, politics editor, white house correspondent, lobby correspondent, statehouse reporter, policy reporter]
  duty: report on government and elections
  terms: [election coverage, press briefing, political analysis, press gallery, public records request]

- id: lifestyle-journalist
  name: Lifestyle journalist
  plural: lifestyle journalists
  is: journalist
  near: [critic, creator]
  titles: [lifestyle journalist, food writer, food editor, food journalist, travel writer, travel editor, travel journalist, wine writer, fashion editor, fashion journalist, beauty editor, lifestyle editor, lifestyle writer, style editor, shopping editor, commerce editor]
  duty: cover food, travel, fashion and home
  terms: [gift guide, press trip, product roundup, press samples, magazine feature]

- id: sports-journalist
  name: Sports journalist
  plural: sports journalists
  is: journalist
  titles: [sports journalist, sports reporter, sports writer, sportswriter, sports editor, sports correspondent, football writer]
  duty: report on teams, athletes and matches
  terms: [match report, athlete interview, press box, transfer news, sports desk]

- id: trade-journalist
  name: Trade journalist
  plural: trade journalists
  is: journalist
  near: [industry-analyst]
  titles: [trade journalist, trade reporter, trade editor, b2b journalist, industry reporter]
  at:
    - { industries: [trade-press], titles: [reporter, journalist, writer, correspondent] }
  duty: cover one industry for the people who work in it
  terms: [trade magazine, industry news, contributed article, industry awards, trade publication]

- id: critic
  name: Critic
  plural: critics
  is: journalist
  titles: [critic, reviewer, book reviewer, book critic, film critic, restaurant critic, food critic, music critic, art critic, theatre critic, wine critic, music journalist, arts journalist, arts editor, culture editor]
  duty: review new work for the public
  terms: [review copy, press night, star rating, criticism, best of list]

- id: editor
  name: Editor
  plural: editors
  near: [journalist, book-editor, copy-editor]
  titles: [editor, managing editor, executive editor, deputy editor, editorial director, editorial assistant, editorial manager]
  heads: [editor in chief, chief editor]
  areas: [editorial]
  duty: commission writing and shape it for publication
  leads: decide what gets published
  terms: [commissioning, editorial standards, house style, story pitch, editorial planning]
  buys: [freelance writing, photography, illustration]

- id: news-editor
  name: News editor
  plural: news editors
  is: journalist
  near: [editor]
  titles: [news editor, features editor, opinion editor, magazine editor, newspaper editor, section editor, assignment editor, contributing editor, editor at large, digital editor, audience editor, news director, head of news, chefredakteur, rédacteur en chef]
  at:
    - industries: [news, broadcasting]
      titles: [editor, managing editor, executive editor, deputy editor, editorial director, commissioning editor]
      heads: [editor in chief]
      areas: [editorial]
  duty: assign stories and choose which pitches run
  leads: set the outlet's agenda and what it publishes
  terms: [newsroom, op-ed, news desk, front page, freelance pitch]

- id: broadcast-journalist
  name: Broadcast journalist
  plural: broadcast journalists
  is: journalist
  near: [podcaster]
  titles: [broadcast journalist, news anchor, anchor, newsreader, news presenter, news producer, tv reporter, radio reporter, radio journalist, video journalist, guest booker, booking producer, segment producer]
  duty: report news and book guests for radio and TV
  terms: [live interview, news bulletin, on air, news segment, guest booking]

- id: creator
  name: Content creator
  plural: content creators
  near: [journalist, social-media]
  titles: [content creator, creator, influencer, blogger, vlogger, youtuber, tiktoker, streamer, instagrammer, digital creator, ugc creator, video creator, food blogger, travel blogger, course creator]
  duty: publish to an audience of their own
  terms: [youtube channel, brand deal, audience growth, subscribers, sponsored post, patreon]

- id: podcaster
  name: Podcaster
  plural: podcasters
  is: creator
  near: [broadcast-journalist]
  titles: [podcaster, podcast host, podcast producer, podcast co-host, podcast editor]
  areas: [podcast, podcasting]
  at:
    - { industries: [podcasts], titles: [host, co-host, producer, executive producer] }
  duty: make a show and choose its guests
  terms: [podcast guest, podcast episode, interview show, listeners, show notes]
  buys: [podcast hosting, audio editing]

- id: newsletter-writer
  name: Newsletter writer
  plural: newsletter writers
  is: creator
  near: [journalist]
  titles: [newsletter writer, newsletter author, newsletter editor, newsletter publisher, substack writer, substacker]
  duty: write to a list of loyal subscribers
  terms: [substack, beehiiv, paid subscribers, newsletter sponsorship, open rate]
