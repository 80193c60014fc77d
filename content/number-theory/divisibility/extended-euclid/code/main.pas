// Rozszerzony algorytm Euklidesa: znajduje d = NWD(a, b) = a * x + b * y.
// Wejście: liczba par, a potem pary liczb całkowitych a i b.
// Wyjście: d, x, y z wersji iteracyjnej, a pod nimi z rekurencyjnej.
program Main;

{$mode objfpc}{$H+}

type
  // Każdy wiersz spełnia równość R = A * X + B * Y.
  TRow = record
    R, X, Y: Int64;
  end;

function CreateRow(R, X, Y: Int64): TRow;
begin
  Result.R := R;
  Result.X := X;
  Result.Y := Y;
end;

// Dla ujemnych danych R może wyjść ujemne; znak zmieniamy w całym wierszu.
function NormalizeSign(const Row: TRow): TRow;
begin
  if Row.R < 0 then
    Result := CreateRow(-Row.R, -Row.X, -Row.Y)
  else
    Result := Row;
end;

function ExtendedEuclid(A, B: Int64): TRow;
var
  U, V, W: TRow;
  Q: Int64;
begin
  U := CreateRow(A, 1, 0);
  V := CreateRow(B, 0, 1);
  while V.R <> 0 do
  begin
    Q := U.R div V.R;
    W := CreateRow(U.R - Q * V.R, U.X - Q * V.X, U.Y - Q * V.Y);
    U := V;
    V := W;
  end;
  Result := NormalizeSign(U);
end;

function ExtendedEuclidRecursive(A, B: Int64): TRow;
var
  Row: TRow;
  Q: Int64;
begin
  if B = 0 then
    Exit(NormalizeSign(CreateRow(A, 1, 0)));
  Row := ExtendedEuclidRecursive(B, A mod B);
  // Do równości dla mniejszej pary wstawiamy A mod B = A - Q * B.
  Q := A div B;
  Result := CreateRow(Row.R, Row.Y, Row.X - Q * Row.Y);
end;

procedure PrintRow(const Row: TRow);
begin
  WriteLn(Row.R, ' ', Row.X, ' ', Row.Y);
end;

var
  QueryCount, I: Integer;
  A, B: Int64;
begin
  Read(QueryCount);
  for I := 1 to QueryCount do
  begin
    Read(A, B);
    PrintRow(ExtendedEuclid(A, B));
    PrintRow(ExtendedEuclidRecursive(A, B));
  end;
end.
