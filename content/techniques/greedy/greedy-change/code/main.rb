# Zachłanne wydawanie reszty: zawsze największy nominał, który się mieści.
# Wejście: n (co najmniej 1) i kwota, a potem n różnych dodatnich nominałów.
# Wyjście: liczba monet i wiersze „nominał sztuki” albo BRAK.

# Zwraca liczby sztuk użytych nominałów, od największego.
# Zwraca `nil`, gdy metoda utknie, choć inny zestaw monet może istnieć.
def make_greedy_change(denominations, amount)
  change = {}
  remaining = amount
  denominations.sort.reverse_each do |denomination|
    # Jedno dzielenie zastępuje wielokrotne odejmowanie tej samej monety.
    count, remaining = remaining.divmod(denomination)
    change[denomination] = count if count.positive?
  end
  change if remaining.zero?
end

def main
  n, amount, *numbers = $stdin.read.split.map(&:to_i)
  change = make_greedy_change(numbers.first(n), amount)
  if change
    puts change.values.sum
    change.each { |denomination, count| puts "#{denomination} #{count}" }
  else
    puts 'BRAK'
  end
end

main if __FILE__ == $PROGRAM_NAME
