# Product management and digital, graphic and game design.

- id: product-manager
  name: Product manager
  plural: product managers
  near: [product-marketing, product-designer, programme-manager]
  titles: [product manager, product owner, product leader, product lead, head of product, director of product, product director, group product manager, technical product manager, growth product manager, product person, chef de produit, produktmanager, product head, gerente de producto, fractional cpo]
  heads: [chief product officer]
  areas: [product, product management, product strategy, product operations, digital product]
  at:
    - { industries: [technology, fintech, edtech, health-tech], titles: [pm, apm], heads: [cpo] }
  duty: decide what gets built and why
  leads: own the roadmap and hire the product team
  terms: [product roadmap, product discovery, user stories, product requirements, product market fit, prd, product backlog, product vision, feature prioritisation, product lifecycle, product metrics, roadmapping, productboard, customer discovery, product launch, north star metric, cspo, shipping features, product specs, product sense, product analytics]
  buys: [product analytics, roadmap software, user research tools]

- id: designer
  name: Designer
  plural: designers
  near: [creative-director]
  titles: [designer, design lead, design director, head of design, digital designer, design consultant, creative designer, diseñador, diseñadora, gestalter]
  heads: [chief design officer]
  areas: [design, design operations]
  at:
    - { industries: [design-studios], titles: [partner, principal] }
  industries: [design-studios]
  duty: shape how products and brands look and work
  leads: set design direction and hire designers
  terms: [figma, prototyping, design critique, visual design, design portfolio, adobe creative suite, design process, design team, design leadership, mockups, design review, design language, design direction, concept sketches, design brief, behance, dribbble, design craft, design concepts, design standards]
  buys: [design software, typefaces, stock images]

- id: product-designer
  name: Product designer
  plural: product designers
  is: designer
  near: [user-researcher, web-designer]
  titles: [product designer, ux designer, ui designer, ui ux designer, ux ui designer, interaction designer, user experience designer, experience designer, app designer, information architect, ux architect]
  areas: [ux, user experience, product design, ux design, ui design, interaction design, design systems]
  duty: design apps that are clear and easy to use
  leads: own the product's design and hire its designers
  terms: [wireframe, figma, user flow, design system, usability, clickable prototype, user journeys, high fidelity, mockups, app design, user interface, ui kit, information architecture, design tokens, heuristic evaluation, ux audit, onboarding flow, axure, protopie, mobile ui, user centred design, interaction patterns]
  buys: [design software, usability testing tools]

- id: user-researcher
  name: UX researcher
  plural: UX researchers
  near: [product-designer, market-researcher]
  titles: [ux researcher, user researcher, design researcher, user experience researcher, usability specialist, uxr]
  areas: [ux research, user research, design research, user experience research]
  duty: watch and interview users to learn what they need
  terms: [usability testing, user interviews, diary study, card sorting, customer discovery, contextual inquiry, tree testing, research repository, dovetail, usertesting, generative research, evaluative research, personas, affinity mapping, research synthesis, moderated testing, research ops, participant recruiting, ethnographic research, user needs]
  buys: [participant recruitment, user research tools]

- id: service-designer
  name: Service designer
  plural: service designers
  is: designer
  near: [product-designer, customer-experience]
  titles: [service designer, design strategist, strategic designer, business designer]
  areas: [service design, human centred design]
  duty: redesign services around the people who use them
  terms: [service blueprint, journey mapping, co-design, design thinking, design sprint, customer journey map, touchpoints, co-creation, double diamond, ecosystem mapping, service prototyping, gds standard, participatory design, systemic design, service model, experience mapping, backstage processes, service concept, design workshops, service mapping]

- id: content-designer
  name: Content designer
  plural: content designers
  near: [product-designer, copywriter, technical-writer]
  titles: [content designer, ux writer, conversation designer]
  areas: [content design, ux writing]
  duty: write the words that guide people through apps
  terms: [microcopy, plain language, interface text, voice and tone, content audit, ux copy, error messages, product copy, content model, readability, onboarding copy, content patterns, button labels, chatbot scripts, plain english, in-app messaging, content guidelines, ui text, pair writing, empty states]

- id: graphic-designer
  name: Graphic designer
  plural: graphic designers
  is: designer
  near: [art-director, brand-designer]
  titles: [graphic designer, graphic artist, visual designer, communication designer, artworker, print designer, presentation designer, editorial designer, book designer, cover designer, typesetter, type designer, marketing designer, graphiste, grafikdesigner, diseñador gráfico, diseñadora gráfica, grafiker, dtp operator]
  areas: [graphic design, visual communication]
  duty: design layouts and graphics for print and screen
  terms: [indesign, photoshop, typography, brochure, poster, book cover, pitch deck design, adobe illustrator, canva, flyer, print design, page layout, infographic, marketing collateral, social graphics, business cards, print ready artwork, slide design, signage design, catalogue design, vector graphics, banner design]

- id: brand-designer
  name: Brand designer
  plural: brand designers
  is: graphic-designer
  near: [brand-strategist]
  titles: [brand designer, logo designer, identity designer, packaging designer]
  areas: [brand design, brand identity, visual identity]
  duty: create logos, packaging and visual identities
  terms: [logo, branding, rebrand, packaging design, style guide, label design, logo design, brand guidelines, wordmark, colour palette, brand book, identity system, brand refresh, brand assets, new logo, dieline, brand kit, logotype, visual branding, brand toolkit, pack design]

- id: web-designer
  name: Web designer
  plural: web designers
  is: designer
  near: [web-developer, product-designer]
  titles: [web designer, website designer, webflow designer, squarespace designer]
  areas: [web design]
  duty: design websites and landing pages
  terms: [website redesign, landing page, squarespace, responsive design, framer, website design, wix, webflow, elementor, homepage design, new website, showit, site layout, website refresh, wordpress theme, portfolio site, small business website, web layout, website mockup, marketing site]

- id: motion-designer
  name: Motion designer
  plural: motion designers
  is: designer
  near: [graphic-designer, vfx-artist, videographer]
  titles: [motion designer, motion graphics designer, motion graphics artist, motion artist]
  areas: [motion design, motion graphics]
  duty: animate graphics for video and screens
  terms: [after effects, explainer video, cinema 4d, title sequence, lottie, kinetic typography, logo animation, 2d animation, animated explainer, ui animation, mograph, style frames, lower thirds, broadcast graphics, rive, product animation, animated ads, keyframing, motion identity, animated gif]

- id: accessibility
  name: Accessibility specialist
  plural: accessibility specialists
  near: [product-designer, frontend-engineer]
  titles: [accessibility specialist, accessibility consultant, accessibility engineer, accessibility auditor]
  areas: [accessibility, digital accessibility, a11y, inclusive design]
  duty: make products usable by disabled people
  terms: [wcag, screen reader, accessibility audit, section 508, assistive technology, aria labels, vpat, nvda, voiceover testing, colour contrast, keyboard navigation, ada compliance, european accessibility act, cpacc, iaap, alt text, accessible design, pdf remediation, accessible website, accessibility testing]

- id: game-designer
  name: Game designer
  plural: game designers
  near: [game-developer, game-producer]
  titles: [game designer, level designer, narrative designer, game director, game writer, board game designer]
  areas: [game design]
  at:
    - { industries: [video-games], titles: [designer, systems designer] }
  duty: design the rules, levels and feel of games
  terms: [game mechanics, level design, playtesting, game balance, game economy, game design document, core loop, combat design, quest design, progression systems, worldbuilding, branching narrative, player experience, greyboxing, puzzle design, tabletop game, free to play, encounter design, game feel, gameplay systems]

- id: game-producer
  name: Game producer
  plural: game producers
  near: [game-designer, project-manager]
  titles: [game producer, games publisher, live ops manager]
  at:
    - industries: [video-games]
      titles: [producer, executive producer, development director, head of studio]
      areas: [publishing]
  industries: [video-games]
  duty: steer games from pitch to release
  leads: decide which games get funded and shipped
  terms: [game publishing, vertical slice, live ops, steam launch, console certification, game production, milestone builds, shipped titles, aaa, gold master, dlc, soft launch, publisher pitch, early access, co-development, game launch, steam wishlists, platform submission, season pass, game studio]
  buys: [game localisation, game art outsourcing, game testing]
