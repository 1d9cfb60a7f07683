<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light dark" />
		<title>Test checkout</title>
		<style>
			body { font: 17px/1.5 system-ui, sans-serif; max-width: 24rem; margin: 0 auto; padding: 1.5rem; }
			strong { text-transform: capitalize; }
			button { display: block; width: 100%; min-height: 3rem; margin-top: 0.75rem; font: inherit; }
		</style>
	</head>
	<body>
		<h1>Test checkout</h1>
		<p><strong>Gangway {{.Checkout.Tier}}</strong>, {{.Checkout.PlanMonths}}-month plan. No money is charged.</p>
		<form method="post">
			<button name="outcome" value="completed">Pay {{printf "%.2f" .Price}} {{.Checkout.Currency}}</button>
			<button name="outcome" value="canceled">Cancel</button>
			<button name="outcome" value="failed">Fail</button>
		</form>
	</body>
</html>
