# Marketing, from brand to growth and research.

- id: marketing
  name: Marketer
  plural: marketers
  near: [public-relations, sales]
  titles: [marketer, marketeer, marketing leader, marketing consultant, marketing strategist, marketing executive, marketing coordinator, fractional cmo, responsable marketing, marketingleiter, campaign manager]
  heads: [cmo, chief marketing officer]
  areas: [marketing, marketing communications, marcom, marcomms, marketing and communications, b2b marketing, consumer marketing, integrated marketing, marketing strategy, mercadeo, mercadotecnia]
  at:
    - { industries: [marketing-agencies], titles: [partner, principal, consultant] }
  industries: [marketing-agencies]
  duty: plan campaigns that bring in customers
  leads: own the marketing budget and hire its agencies
  terms: [marketing plan, marketing campaign, go to market strategy, customer acquisition, segmentation, marketing mix, marketing budget, marketing team, brand awareness, lead generation, integrated campaigns, marketing funnel, marketing roi, marketing collateral, campaign planning, marketing channels, agency management, promote my business, marketing calendar, target audience, multichannel campaigns, marketing materials]
  buys: [marketing software, marketing agency, advertising, video production, promotional merchandise, website design, branding, event sponsorship, pr agency, seo services, market research, printing, translation services]

- id: brand-manager
  name: Brand manager
  plural: brand managers
  is: marketing
  near: [brand-strategist]
  titles: [brand manager, brand marketer, brand director]
  heads: [chief brand officer]
  areas: [brand, brand marketing, brand management]
  duty: shape a brand and the campaigns behind it
  leads: own the brand and choose its creative agencies
  terms: [brand equity, brand awareness, brand guidelines, brand launch, agency brief, brand plan, brand health, brand p&l, brand portfolio, brand building, above the line, brand campaign, line extension, nielsen data, brand tracking, packaging refresh, 360 campaign, brand positioning, a&p budget, brand stewardship]
  buys: [creative agency, packaging design, consumer research, branding]

- id: brand-strategist
  name: Brand strategist
  plural: brand strategists
  is: marketing
  near: [brand-manager, creative-director, brand-designer]
  titles: [brand strategist, brand consultant, account planner, creative strategist, naming consultant, communications planner]
  areas: [brand strategy, brand planning]
  at:
    - industries: [marketing-agencies, design-studios]
      titles: [strategist, planner, planning director, strategic planner]
      heads: [chief strategy officer]
      areas: [strategy]
  duty: work out what a brand stands for and says
  terms: [rebrand, brand positioning, naming, brand architecture, creative brief, tone of voice, brand purpose, brand platform, brand narrative, brand story, brand audit, repositioning, cultural insight, semiotics, verbal identity, brand workshop, brand archetype, comms planning, brand values, brand refresh, category design]

- id: product-marketing
  name: Product marketer
  plural: product marketers
  is: marketing
  near: [product-manager]
  titles: [product marketer, pmm, product marketing manager]
  areas: [product marketing, solutions marketing, competitive intelligence, portfolio marketing]
  duty: position products and plan their launches
  leads: own positioning and the launch calendar
  terms: [product launch, battlecard, win loss analysis, buyer persona, positioning and messaging, launch plan, sales collateral, value proposition, competitive analysis, ideal customer profile, sales deck, feature launch, messaging framework, pricing and packaging, gtm launch, customer stories, product narrative, competitive positioning, launch strategy, product positioning, product messaging]

- id: growth-marketing
  name: Growth marketer
  plural: growth marketers
  is: marketing
  near: [digital-marketing, performance-marketing]
  titles: [growth marketer, growth hacker, demand generation manager]
  heads: [chief growth officer]
  areas: [growth, growth marketing, demand generation, demand gen, user acquisition, acquisition marketing, account based marketing, revenue marketing, conversion optimisation]
  duty: run experiments that win and keep customers
  leads: own acquisition targets and channel spend
  terms: [a/b testing, funnel optimisation, customer acquisition cost, product led growth, lead generation, referral loop, conversion rate, growth experiments, growth loops, growth hacking, cac, ltv, activation rate, abm, mql, pipeline generation, 6sense, referral programme, viral growth, signup conversion, plg, user growth, acquisition channels]
  buys: [analytics software, attribution software, intent data, advertising, experimentation platform]

- id: digital-marketing
  name: Digital marketer
  plural: digital marketers
  is: marketing
  near: [performance-marketing, seo, social-media]
  titles: [digital marketer, online marketer, digital strategist, digital manager, head of digital, website manager, web manager, digital director, digital lead]
  areas: [digital marketing, online marketing, internet marketing, digital engagement, digital campaigns, marketing digital]
  duty: win customers through search, social and email
  leads: own online channels and their agencies
  terms: [google analytics, landing page, online campaign, website traffic, online presence, ga4, google tag manager, digital channels, online advertising, web analytics, email campaigns, inbound marketing, digital ads, sem, website conversion, online leads, google business profile, sales funnel, online visibility, website management]
  buys: [website design, seo services, digital agency]

- id: performance-marketing
  name: Performance marketer
  plural: performance marketers
  is: digital-marketing
  near: [growth-marketing, media-planner]
  titles: [performance marketer, ppc specialist, google ads specialist, facebook ads specialist, paid ads specialist]
  areas: [performance marketing, paid media, paid search, paid social, ppc, paid acquisition, search engine marketing, biddable media, paid marketing]
  duty: buy online ads and tune them for return
  leads: decide where the online ad budget goes
  terms: [google ads, meta ads, facebook ads, roas, retargeting, paid ads, tiktok ads, adwords, pay per click, linkedin ads, instagram ads, amazon ads, performance max, cost per acquisition, cpc, ad spend, bid management, shopping ads, creative testing, lookalike audiences, appsflyer, conversion tracking]
  buys: [attribution software, ad creative]

- id: seo
  name: SEO specialist
  plural: SEO specialists
  is: digital-marketing
  near: [content-marketing]
  titles: [seo specialist, seo consultant, seo strategist, link builder]
  areas: [seo, search engine optimisation, organic search, organic growth, app store optimisation]
  duty: get websites found in search results
  terms: [keyword research, link building, technical seo, search ranking, backlink, ahrefs, semrush, search console, on-page seo, local seo, serp, organic traffic, google ranking, rank on google, screaming frog, schema markup, domain authority, seo audit, programmatic seo, core web vitals, search visibility]
  buys: [seo tools]

- id: content-marketing
  name: Content marketer
  plural: content marketers
  is: marketing
  near: [copywriter, social-media]
  titles: [content marketer, content strategist, content manager, content writer, content producer, content editor, brand journalist]
  areas: [content marketing, content strategy, content, branded content]
  duty: publish articles and videos that attract buyers
  leads: set the content plan and commission freelancers
  terms: [editorial calendar, thought leadership, white paper, case study writing, company blog, blog posts, content calendar, lead magnet, gated content, seo content, content plan, content distribution, pillar pages, customer stories, content engine, b2b content, webinar content, repurposing content, content operations, ebooks and guides]
  buys: [freelance writing, content management system, video production]

- id: social-media
  name: Social media manager
  plural: social media managers
  is: marketing
  near: [content-marketing, community-manager, influencer-marketing]
  titles: [social media manager, social media strategist, social strategist, social media editor, head of social, social lead]
  areas: [social media, social media marketing, organic social, social content]
  duty: run a brand's social accounts day to day
  terms: [instagram, tiktok, social listening, reels, follower growth, linkedin posts, hootsuite, sprout social, social channels, social calendar, engagement rate, short form video, hashtag, social campaigns, viral content, facebook page, pinterest, social presence, scheduling posts, social posts, social accounts]
  buys: [social media software]

- id: influencer-marketing
  name: Influencer marketing manager
  plural: influencer marketing managers
  is: marketing
  near: [social-media, partnerships]
  titles: [influencer marketing manager, influencer manager, affiliate manager, affiliate marketer]
  areas: [influencer marketing, influencer partnerships, influencer relations, creator partnerships, creator marketing, affiliate marketing, affiliates]
  duty: sign creators and affiliates to promote a brand
  leads: decide which creators the brand pays
  terms: [influencer campaign, ambassador programme, product seeding, affiliate network, user generated content, influencer outreach, micro influencers, creator campaigns, gifting campaigns, influencer contracts, creatoriq, awin, affiliate programme, tiktok shop, creator briefs, kol marketing, paid partnerships, earned media value, spark ads, creator programme]
  buys: [sponsored content, podcast sponsorship]

- id: lifecycle-marketing
  name: Email marketer
  plural: email marketers
  is: marketing
  near: [marketing-operations, digital-marketing]
  titles: [email marketer, crm manager, crm executive, head of crm, loyalty manager, crm lead, email specialist]
  areas: [email marketing, lifecycle marketing, crm marketing, retention marketing, customer marketing, loyalty, direct marketing]
  duty: bring customers back with email and loyalty offers
  terms: [klaviyo, braze, mailchimp, drip campaign, deliverability, loyalty programme, email flows, email campaigns, abandoned cart, win back, welcome series, push notifications, sms campaigns, iterable, customer.io, email automation, nurture sequence, repeat purchase, rfm, list segmentation, rewards programme, customer lifetime value]
  buys: [email marketing software, loyalty software, sms marketing]

- id: marketing-operations
  name: Marketing operations manager
  plural: marketing operations managers
  is: marketing
  near: [revenue-operations]
  titles: [marketing operations manager, marketing technologist, hubspot consultant]
  areas: [marketing operations, marketing automation, marketing technology, martech, marketing analytics]
  duty: run the tools and data behind campaigns
  leads: choose the marketing team's software
  terms: [marketo, hubspot, lead scoring, attribution, customer data platform, pardot, eloqua, martech stack, lead routing, utm tracking, campaign operations, multi touch attribution, lead lifecycle, marketing database, lead nurturing, marketing mix modelling, cdp, funnel reporting, list hygiene, marketing dashboards]
  buys: [marketing automation software, customer data platform, attribution software]

- id: field-marketing
  name: Field marketer
  plural: field marketers
  is: marketing
  near: [event-planner]
  titles: [field marketer, brand ambassador, activation manager]
  areas: [field marketing, event marketing, experiential marketing, partner marketing, channel marketing, trade marketing, shopper marketing, brand activation]
  duty: run events and promotions close to the buyer
  leads: choose which shows and promotions to fund
  terms: [trade show, roadshow, in-store promotion, point of sale display, product sampling, trade show booth, regional events, executive dinners, market development funds, pop-up activation, in-store demo, street team, conference sponsorship, lead capture, retail activation, posm, trade promotion, customer events, booth staffing, co-op marketing]
  buys: [exhibition stands, promotional merchandise, event sponsorship, event venues, event staffing, printing]

- id: community-manager
  name: Community manager
  plural: community managers
  near: [social-media, developer-relations]
  titles: [community manager, community builder, community lead, head of community, community moderator]
  areas: [community management, online community]
  at:
    - { industries: [technology, coworking], areas: [community] }
  duty: grow a community and keep its members active
  terms: [discord, meetup, member engagement, forum moderation, community building, slack community, user groups, ambassador programme, community led growth, discourse forum, community events, superusers, community platform, facebook group, telegram group, subreddit, community growth, community health, champions programme, member onboarding]
  buys: [community platform]

- id: ecommerce-manager
  name: Ecommerce manager
  plural: ecommerce managers
  near: [digital-marketing, merchandiser]
  titles: [ecommerce manager, e-commerce manager, marketplace manager, amazon seller, online trading manager, shopify expert, amazon account manager]
  areas: [ecommerce, e-commerce, digital commerce, online sales, direct to consumer, dtc, d2c, omnichannel, online trading, ecom, marketplaces]
  duty: run an online shop and grow its sales
  leads: own online revenue and pick the shop's vendors
  terms: [shopify, amazon fba, seller central, checkout conversion, product listing, average order value, online store, woocommerce, magento, bigcommerce, cart abandonment, product pages, online marketplaces, digital shelf, vendor central, buy box, selling online, etsy, site merchandising, webshop, product feed]
  buys: [ecommerce platform, order fulfilment, payment gateway, returns software, product photography]

- id: market-researcher
  name: Market researcher
  plural: market researchers
  near: [user-researcher, industry-analyst]
  titles: [market researcher, qualitative researcher, consumer researcher, survey researcher, pollster, insight manager]
  areas: [market research, consumer insights, customer insights, insights, market intelligence, audience research]
  at:
    - industries: [market-research]
      titles: [researcher, research director, research executive, research manager]
      areas: [research]
  industries: [market-research]
  duty: find out what customers think and why they buy
  leads: commission research and choose its suppliers
  terms: [focus group, survey design, conjoint analysis, market sizing, brand tracking, concept testing, qualitative research, quantitative surveys, questionnaire design, qualtrics, maxdiff, segmentation study, consumer panel, depth interviews, usage and attitudes, ad testing, opinion polling, spss, shopper insights, consumer behaviour, esomar]
  buys: [research panel, survey software]
