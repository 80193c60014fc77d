# Wiadro z żetonami: mieści b żetonów i dostaje r nowych na sekundę.
# Wejście: b, r i q, a potem q żądań: czas w milisekundach oraz koszt.
# Wyjście: dla każdego żądania TAK albo NIE z czasem oczekiwania.

class TokenBucket
  # Przez milisekundę przybywa dokładnie r tysięcznych części żetonu.
  UNITS_PER_TOKEN = 1000

  def initialize(capacity:, rate:)
    @max_units = capacity * UNITS_PER_TOKEN
    @rate = rate
    @units = @max_units
    @last_refill_ms = 0
  end

  # Czasy żądań nie mogą maleć, a koszt przekraczać pojemności.
  def try_acquire(now_ms, cost)
    refill_tokens(now_ms)
    cost_units = cost * UNITS_PER_TOKEN
    return false if @units < cost_units

    @units -= cost_units
    true
  end

  # Liczy czas od ostatniego żądania i zaokrągla go w górę.
  def get_wait_ms(cost)
    missing_units = [cost * UNITS_PER_TOKEN - @units, 0].max
    Rational(missing_units, @rate).ceil
  end

  private

  def refill_tokens(now_ms)
    new_units = (now_ms - @last_refill_ms) * @rate
    @units = [@units + new_units, @max_units].min
    @last_refill_ms = now_ms
  end
end

def main
  capacity, rate, request_count = gets.split.map(&:to_i)
  bucket = TokenBucket.new(capacity: capacity, rate: rate)
  request_count.times do
    now_ms, cost = gets.split.map(&:to_i)
    if bucket.try_acquire(now_ms, cost)
      puts "TAK"
    else
      puts "NIE #{bucket.get_wait_ms(cost)}"
    end
  end
end

main if __FILE__ == $PROGRAM_NAME
