// Rozkład na czynniki pierwsze metodą dzielenia próbnego.
// Wejście: liczba całkowita n, co najmniej 2.
// Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TFactors = array of Int64;

function FindPrimeFactors(N: Int64): TFactors;
var
  Divisor: Int64;
begin
  Result := nil;
  Divisor := 2;
  // Liczba N nie ma dzielników od 2 do Divisor - 1, więc znaleziony
  // dzielnik jest zawsze pierwszy.
  while Divisor * Divisor <= N do
    if N mod Divisor = 0 then
    begin
      Insert(Divisor, Result, Length(Result));
      N := N div Divisor;
    end
    else
      Inc(Divisor);
  // Została liczba pierwsza, chyba że funkcję wywołano dla N = 1.
  if N > 1 then
    Insert(N, Result, Length(Result));
end;

var
  N: Int64;
  Factors: TFactors;
  I: Integer;
begin
  Read(N);
  Factors := FindPrimeFactors(N);
  for I := 0 to High(Factors) do
  begin
    if I > 0 then
      Write(' ');
    Write(Factors[I]);
  end;
  WriteLn;
end.
