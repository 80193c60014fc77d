# Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
# Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
# Wyjście: TAK albo NIE dla każdego numeru.

POLISH_FORMAT = /\APL\d{26}\z/
GENERAL_FORMAT = /\A[A-Z]{2}\d{2}[A-Z\d]{11,30}\z/

def compute_iban_remainder(iban)
  iban.chars.rotate(4).reduce(0) do |remainder, symbol|
    # Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
    value = symbol.to_i(36)
    multiplier = value < 10 ? 10 : 100
    ((remainder * multiplier) + value) % 97
  end
end

def valid_iban?(iban)
  pattern = iban.start_with?('PL') ? POLISH_FORMAT : GENERAL_FORMAT
  return false unless iban.match?(pattern)

  # Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
  iban[2, 2].to_i.between?(2, 98) && compute_iban_remainder(iban) == 1
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  $stdin.gets.to_i.times do
    puts valid_iban?($stdin.gets.chomp.delete(' ').upcase) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
