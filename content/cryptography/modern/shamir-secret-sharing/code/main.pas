// Dzielenie sekretu Shamira: podział i odtwarzanie, tylko do nauki.
// Wejście: p, n, k, współczynniki, liczba zebranych udziałów i pary x, y.
// Wyjście: wartości n udziałów, a w drugim wierszu odtworzony sekret.
program Main;

{$mode objfpc}{$H+}

type
  TShare = record
    X, Y: Int64;
  end;
  TShares = array of TShare;

// Pierwszy współczynnik to sekret, a pozostałe muszą być losowe.
function SplitSecret(const Coefficients: array of Int64; N: Integer;
  P: Int64): TShares;
var
  X, I: Integer;
  Y: Int64;
begin
  Result := nil;
  SetLength(Result, N);
  // Numery zaczynają się od 1, bo wartość w zerze jest sekretem.
  for X := 1 to N do
  begin
    Y := 0;
    for I := High(Coefficients) downto 0 do
      Y := (Y * X + Coefficients[I]) mod P;
    Result[X - 1].X := X;
    Result[X - 1].Y := Y;
  end;
end;

// Z małego twierdzenia Fermata odwrotność to potęga o wykładniku P - 2.
function ComputeInverse(Value, P: Int64): Int64;
var
  Exponent: Int64;
begin
  Result := 1;
  Exponent := P - 2;
  while Exponent > 0 do
  begin
    if Odd(Exponent) then
      Result := Result * Value mod P;
    Value := Value * Value mod P;
    Exponent := Exponent div 2;
  end;
end;

// Interpolacja Lagrange'a w zerze. Numery udziałów muszą być różne.
function RecoverSecret(const Shares: TShares; P: Int64): Int64;
var
  Share, Other: TShare;
  Numerator, Denominator, Difference, Weight: Int64;
begin
  Result := 0;
  for Share in Shares do
  begin
    Numerator := 1;
    Denominator := 1;
    for Other in Shares do
      if Other.X <> Share.X then
      begin
        // Dodanie P chroni przed ujemną resztą.
        Difference := (Other.X - Share.X + P) mod P;
        Numerator := Numerator * Other.X mod P;
        Denominator := Denominator * Difference mod P;
      end;
    Weight := Numerator * ComputeInverse(Denominator, P) mod P;
    Result := (Result + Weight * Share.Y) mod P;
  end;
end;

var
  P: Int64;
  N, K, Count, I: Integer;
  Coefficients: array of Int64;
  Collected: TShares;
  Share: TShare;
begin
  Read(P, N, K);
  SetLength(Coefficients, K);
  for I := 0 to K - 1 do
    Read(Coefficients[I]);
  Read(Count);
  SetLength(Collected, Count);
  for I := 0 to Count - 1 do
    Read(Collected[I].X, Collected[I].Y);

  for Share in SplitSecret(Coefficients, N, P) do
    if Share.X < N then
      Write(Share.Y, ' ')
    else
      WriteLn(Share.Y);
  WriteLn(RecoverSecret(Collected, P));
end.
