// Pierwiastek pierwotny: znajduje najmniejszy generator modulo p.
// Wejście: liczba zapytań, a potem liczby pierwsze p.
// Wyjście: dla każdego p najmniejszy pierwiastek pierwotny.
program Main;

{$mode objfpc}{$H+}

type
  TFactors = array of Int64;

// Zwraca dzielniki pierwsze bez powtórzeń.
function FindPrimeFactors(Value: Int64): TFactors;
var
  Divisor: Int64;
begin
  Result := nil;
  Divisor := 2;
  while Divisor * Divisor <= Value do
  begin
    if Value mod Divisor = 0 then
    begin
      Insert(Divisor, Result, Length(Result));
      while Value mod Divisor = 0 do
        Value := Value div Divisor;
    end;
    Inc(Divisor);
  end;
  if Value > 1 then
    Insert(Value, Result, Length(Result));
end;

// Kwadrat modułu musi mieścić się w typie Int64.
function ComputePower(Base, Exponent, Modulus: Int64): Int64;
begin
  Result := 1;
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := Result * Base mod Modulus;
    Base := Base * Base mod Modulus;
    Exponent := Exponent div 2;
  end;
end;

function IsPrimitiveRoot(G, P: Int64; const Factors: TFactors): Boolean;
var
  Q: Int64;
begin
  // Każdy rząd mniejszy od P - 1 dzieli któryś z badanych wykładników.
  for Q in Factors do
    if ComputePower(G, (P - 1) div Q, P) = 1 then
      Exit(False);
  Result := True;
end;

function PrimitiveRoot(P: Int64): Int64;
var
  Factors: TFactors;
begin
  Factors := FindPrimeFactors(P - 1);
  // Jedynka przechodzi test tylko dla P = 2.
  Result := 1;
  while not IsPrimitiveRoot(Result, P, Factors) do
    Inc(Result);
end;

var
  QueryCount, I: Integer;
  P: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(P);
    WriteLn(PrimitiveRoot(P));
  end;
end.
