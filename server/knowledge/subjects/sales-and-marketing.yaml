# Sales channels, business models and marketing methods.
- name: enterprise sales
  terms: [enterprise sales, meddic, meddpicc, complex sales, seven-figure deals, six-figure deals, challenger sale, enterprise account, strategic accounts, long sales cycle, solution selling, enterprise deals]
- name: outbound prospecting
  terms: [outbound sales, cold calling, cold email, sdr, bdr, salesloft, sales prospecting, appointment setting, zoominfo, cold outreach, sales development, apollo.io]
- name: building a sales team
  terms: [founder-led sales, first sales hire, sales playbook, founding ae, sales compensation, sales enablement, quota setting, territory planning, sales onboarding, repeatable sales, sales training, sandler]
- name: channel sales
  terms: [channel sales, channel partner, reseller, value-added reseller, partner program, co-sell, indirect sales, partner ecosystem, aws marketplace, dealer network, manufacturers representative, deal registration]
- name: selling to government
  terms: [government contracting, govcon, gsa schedule, federal contracting, public sector sales, sam.gov, idiq, g-cloud, capture management, public procurement, federal sales, dfars, crown commercial]
- name: bids and tenders
  terms: [bid writing, tender writing, rfp response, proposal management, apmp, bid management, shipley, tendering, pqq, proposal writing, bid writer, tender submission]
- name: getting into retail
  terms: [retail listing, category review, slotting fee, trade spend, planogram, shelf space, retail distribution, food broker, unfi, kehe, shopper marketing, line review, supermarket listing, rangeme]
- name: private label
  terms: [private label, own label, own brand, store brand, white label, co-packer, co-manufacturer, co-packing, contract packing, plma, toll manufacturing, copacker]
- name: foodservice channel
  terms: [foodservice, horeca, broadline distributor, on-trade, on-premise accounts, sysco, us foods, bidfood, contract catering, away from home, restaurant supply, food service distribution]
- name: selling on Amazon
  terms: [amazon fba, seller central, vendor central, amazon seller, amazon ppc, amazon marketplace, helium 10, buy box, amazon ads, walmart marketplace, selling on amazon, amazon listing]
- name: direct-to-consumer brands
  terms: [dtc, d2c, direct-to-consumer, shopify, shopify plus, woocommerce, bigcommerce, magento, online store, digitally native brand, dropshipping, online shop]
- name: subscriptions and churn
  terms: [churn, net revenue retention, subscription business, subscription box, customer retention, gainsight, chargebee, zuora, renewal rate, recurly, subscriber retention, subscription model]
- name: online marketplaces
  terms: [two-sided marketplace, marketplace liquidity, take rate, gmv, network effects, supply acquisition, gig economy, peer-to-peer marketplace, b2b marketplace, sharing economy, mirakl, online marketplace]
- name: franchising
  terms: [franchising, franchise, franchisor, franchisee, fdd, franchise disclosure, master franchise, multi-unit franchise, area developer, franchise development, franchised, franchise agreement]
- name: brand licensing
  terms: [brand licensing, character licensing, licensed merchandise, licensing expo, licensee, licensor, merchandising rights, licensing agent, royalty deal, licensed products, brand extension, brand collaboration]
- name: product-led growth
  terms: [product-led growth, plg, freemium, free trial, self-serve, growth loop, user activation, growth hacking, viral loop, reforge, product-qualified lead, onboarding funnel]
- name: pricing
  terms: [pricing strategy, value-based pricing, usage-based pricing, pricing and packaging, price optimization, dynamic pricing, price elasticity, willingness to pay, monetization, price increase, deal desk, pricing model]
- name: search optimisation
  terms: [seo, search engine optimization, link building, organic search, keyword research, ahrefs, semrush, backlink, organic traffic, google ranking, search console, serp]
- name: paid advertising
  terms: [ppc, google ads, paid search, paid social, meta ads, facebook ads, performance marketing, adwords, paid media, ad spend, tiktok ads, paid acquisition]
- name: programmatic advertising
  terms: [programmatic advertising, adtech, ad tech, demand-side platform, real-time bidding, header bidding, dv360, trade desk, connected tv, retail media, ad exchange, ad operations]
- name: email marketing
  terms: [email marketing, klaviyo, mailchimp, braze, lifecycle marketing, deliverability, drip campaign, sms marketing, iterable, crm marketing, email automation, customer.io]
- name: business demand generation
  terms: [demand generation, demand gen, account-based marketing, abm, marketo, pardot, 6sense, lead nurturing, mql, lead scoring, inbound marketing, b2b marketing]
- name: influencer marketing
  terms: [influencer marketing, creator economy, ugc, brand ambassador, influencer campaign, creator partnerships, tiktok shop, affiliate marketing, micro-influencer, brand deals, sponsored content, live shopping]
- name: conversion testing
  terms: [conversion rate optimization, a/b testing, optimizely, split testing, landing page, vwo, hotjar, funnel optimization, experimentation platform, cart abandonment, multivariate testing, checkout optimization]
- name: loyalty schemes
  terms: [loyalty program, rewards program, frequent flyer, customer loyalty, loyalty scheme, gift card, cashback, loyalty card, co-brand card, referral program, points program, clienteling]
- name: product positioning
  terms: [product marketing, positioning and messaging, competitive intelligence, battlecard, win-loss analysis, analyst relations, magic quadrant, category creation, launch messaging, buyer persona, messaging framework, pmm]
- name: press coverage
  terms: [media relations, press coverage, earned media, press release, media pitching, publicity, media training, press office, muck rack, cision, publicist, press launch]
- name: trade shows
  terms: [trade show, tradeshow, exhibition stand, booth design, exhibitor, experiential marketing, brand activation, field marketing, trade fair, product sampling, event marketing, pop-up shop]
- name: sponsorship
  terms: [sponsorship, naming rights, corporate sponsor, sponsorship activation, sponsorship sales, title sponsor, rights holder, cause marketing, shirt sponsor, endorsement deal, event sponsor, commercial rights]
- name: consumer research
  terms: [focus group, consumer insights, conjoint, survey design, qualtrics, brand tracking, nielseniq, circana, concept testing, segmentation study, shopper insights, opinion polling]
- name: contact centres
  terms: [call center, contact center, zendesk, genesys, five9, ivr, ccaas, average handle time, csat, first contact resolution, freshdesk, talkdesk]
- name: travel retail
  terms: [travel retail, duty free, airport retail, airport concession, tfwa, dufry, avolta, inflight retail, cruise retail, heinemann, tax-free shopping, onboard retail]
- name: resale
  terms: [recommerce, secondhand, second-hand, resale, thrift store, consignment, pre-owned, depop, vinted, charity shop, vintage clothing, preloved]
