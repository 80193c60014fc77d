// Działania na ułamkach: liczy dokładnie i skraca każdy wynik.
// Wejście: liczba zapytań, a potem czwórki a b c d, czyli ułamki a/b i c/d.
// Wyjście: suma, różnica, iloczyn, iloraz (albo BRAK) i wynik porównania.
program Main;

{$mode objfpc}{$H+}

uses
  Math, SysUtils;

type
  TFraction = record
    Numerator, Denominator: Int64;
  end;

function FindGcd(A, B: Int64): Int64;
begin
  if B = 0 then
    Result := Abs(A)
  else
    Result := FindGcd(B, A mod B);
end;

function CreateFraction(Numerator, Denominator: Int64): TFraction;
var
  Divisor: Int64;
begin
  if Denominator = 0 then
    raise EDivByZero.Create('Denominator is 0');
  // Ujemny dzielnik przenosi minus z mianownika do licznika.
  Divisor := FindGcd(Numerator, Denominator) * Sign(Denominator);
  Result.Numerator := Numerator div Divisor;
  Result.Denominator := Denominator div Divisor;
end;

operator + (const X, Y: TFraction): TFraction;
var
  Divisor, Common, Left, Right: Int64;
begin
  Divisor := FindGcd(X.Denominator, Y.Denominator);
  Common := X.Denominator div Divisor * Y.Denominator;
  Left := X.Numerator * (Common div X.Denominator);
  Right := Y.Numerator * (Common div Y.Denominator);
  Result := CreateFraction(Left + Right, Common);
end;

operator - (const X, Y: TFraction): TFraction;
begin
  Result := X + CreateFraction(-Y.Numerator, Y.Denominator);
end;

operator * (const X, Y: TFraction): TFraction;
begin
  Result := CreateFraction(
    X.Numerator * Y.Numerator, X.Denominator * Y.Denominator);
end;

operator / (const X, Y: TFraction): TFraction;
begin
  Result := X * CreateFraction(Y.Denominator, Y.Numerator);
end;

function CompareFractions(const X, Y: TFraction): Integer;
begin
  // Mianowniki są dodatnie, więc mnożenie nie odwraca nierówności.
  Result := Sign(X.Numerator * Y.Denominator - Y.Numerator * X.Denominator);
end;

procedure WriteFraction(const X: TFraction);
begin
  Write(X.Numerator, '/', X.Denominator, ' ');
end;

var
  QueryCount, I: Integer;
  A, B, C, D: Int64;
  X, Y: TFraction;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, B, C, D);
    X := CreateFraction(A, B);
    Y := CreateFraction(C, D);
    WriteFraction(X + Y);
    WriteFraction(X - Y);
    WriteFraction(X * Y);
    if Y.Numerator = 0 then
      Write('BRAK ')
    else
      WriteFraction(X / Y);
    WriteLn(CompareFractions(X, Y));
  end;
end.
