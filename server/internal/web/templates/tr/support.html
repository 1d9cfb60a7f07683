{{define "title"}}Destek{{end}}
{{define "content"}}
	<h1>Destek</h1>
	<section class="card">
		<h2>Bize yazın</h2>
		<p>Mümkünse hesabınızın e-posta adresinden yazın. Giriş kodunuzu asla istemeyiz.</p>
		<p>{{template "contact" .}}</p>
		<a class="button" href="mailto:{{.Operator.Email}}">E-posta gönder</a>
	</section>

	<h2>Sık sorulan sorular</h2>
	<div class="card">
		<details>
			<summary>Giriş kodum gelmiyor</summary>
			<p>Gereksiz (spam) klasörüne bakın ve adresi kontrol edin. Gemi Wi-Fi’ında önce Wi-Fi giriş sayfasından oturum açın. Birden fazla kod istediyseniz son 10 dakikada gelenlerin hepsi geçerlidir.</p>
		</details>
		<details>
			<summary>E-postama erişemiyorum</summary>
			<p>Yeni adresinizden bize yazın; bu adresle hesap açmayın. Eski adresinizi ve makbuzunuzdaki işlem numarası gibi yalnızca sizin bilebileceğiniz bir bilgiyi iletin. Hesabınızı içindeki her şeyle birlikte taşırız.</p>
		</details>
		<details>
			<summary>Ödeme yaptım ama dersler kilitli</summary>
			<p>İnternete bağlanın ve “Paketi yönet” ekranında “Satın alımları geri yükle” düğmesine dokunun. Dersler yine açılmazsa makbuzunuzu bize gönderin.</p>
		</details>
		<details>
			<summary>Sertifikamdaki ad yanlış</summary>
			<p>Sertifika kodunu ve adınızın doğru yazılışını gönderin. Kod ve bağlantı değişmez.</p>
		</details>
		<details>
			<summary>Derste bir hata buldum</summary>
			<p>Uygulamada yanındaki bayrağa dokunun. Bu, internet yokken de çalışır.</p>
		</details>
		<details>
			<summary>Kendim veya adaylarımız için paket istiyorum</summary>
			<p>E-posta adreslerini, paketi ve süresini bize yazın. Hesabı olmayan adayın paketi ilk girişinde başlar.</p>
		</details>
	</div>
	<p class="note">Gangway, {{template "operator" .}} tarafından işletilir.</p>
{{end}}
