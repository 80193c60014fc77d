// Schemat Hornera: oblicza W(c) i dzieli wielomian W przez x - c.
// Wejście: stopień n, n + 1 współczynników od najwyższej potęgi, punkt c.
// Wyjście: W(c) iteracyjnie, W(c) rekurencyjnie, współczynniki ilorazu.
program Main;

{$mode objfpc}{$H+}

type
  TPolynomial = array of Int64;

function Horner(const Coefficients: TPolynomial; X: Int64): Int64;
var
  I: Integer;
begin
  Result := Coefficients[0];
  // Mnożenie podnosi o jeden wykładniki wcześniejszych wyrazów.
  for I := 1 to High(Coefficients) do
    Result := Result * X + Coefficients[I];
end;

function HornerRecursive(const Coefficients: TPolynomial; Degree: Integer;
  X: Int64): Int64;
var
  Value: Int64;
begin
  if Degree = 0 then
    Exit(Coefficients[0]);
  Value := HornerRecursive(Coefficients, Degree - 1, X);
  Result := Value * X + Coefficients[Degree];
end;

// Wyniki pośrednie schematu, bez ostatniego, tworzą iloraz.
function DivideByBinomial(const Coefficients: TPolynomial;
  C: Int64): TPolynomial;
var
  I: Integer;
begin
  Result := Copy(Coefficients, 0, Length(Coefficients) - 1);
  for I := 1 to High(Result) do
    Result[I] := Result[I] + Result[I - 1] * C;
end;

var
  Coefficients, Quotient: TPolynomial;
  Degree, I: Integer;
  C: Int64;
begin
  Read(Degree);
  SetLength(Coefficients, Degree + 1);
  for I := 0 to Degree do
    Read(Coefficients[I]);
  Read(C);

  WriteLn(Horner(Coefficients, C));
  WriteLn(HornerRecursive(Coefficients, Degree, C));
  Quotient := DivideByBinomial(Coefficients, C);
  for I := 0 to High(Quotient) do
  begin
    if I > 0 then
      Write(' ');
    Write(Quotient[I]);
  end;
  WriteLn;
end.
