title: Starting a small business
category: business
order: 1
summary: Find an idea, test it cheaply, set a price and open with a plan that fits on one page.
icon: storefront-outline
cover: clay
keywords: [entrepreneurship, startup]
