// Najmniejszy okrąg otaczający: dodaje punkty w losowej kolejności.
// Wejście: n (co najmniej 1), a potem n punktów x y od -10000 do 10000.
// Wyjście: środek okręgu, a pod nim promień.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  Multiplier = 48271;
  Modulus = 2147483647;
  DefaultSeed = 1;

type
  TPoint = record
    X, Y: Int64;
  end;
  TPoints = array of TPoint;
  // Koło W(x^2 + y^2) <= Ux + Vy, gdzie x i y liczymy od punktu Origin.
  TCircle = record
    Origin: TPoint;
    U, V, W: Int64;
  end;

function ContainsPoint(const Circle: TCircle; const Point: TPoint): Boolean;
var
  X, Y: Int64;
begin
  X := Point.X - Circle.Origin.X;
  Y := Point.Y - Circle.Origin.Y;
  Result := Circle.W * (X * X + Y * Y) <= Circle.U * X + Circle.V * Y;
end;

function CreateDiameterCircle(const A, B: TPoint): TCircle;
begin
  Result.Origin := A;
  Result.U := B.X - A.X;
  Result.V := B.Y - A.Y;
  Result.W := 1;
end;

function CreateCircumcircle(const A, B, C: TPoint): TCircle;
var
  BX, BY, CX, CY, W: Int64;
begin
  BX := B.X - A.X;
  BY := B.Y - A.Y;
  CX := C.X - A.X;
  CY := C.Y - A.Y;
  W := BX * CY - BY * CX;
  Result.Origin := A;
  // Ujemne W odwróciłoby nierówność opisującą koło.
  Result.U := Sign(W) * ((BX * BX + BY * BY) * CY - (CX * CX + CY * CY) * BY);
  Result.V := Sign(W) * ((CX * CX + CY * CY) * BX - (BX * BX + BY * BY) * CX);
  Result.W := Abs(W);
end;

// Tasuje za pomocą generatora Lehmera; 0 < Seed < Modulus.
procedure ShufflePoints(var Points: TPoints; Seed: Integer);
var
  State: Int64;
  Saved: TPoint;
  I, J: Integer;
begin
  State := Seed;
  for I := High(Points) downto 1 do
  begin
    State := State * Multiplier mod Modulus;
    J := State mod (I + 1);
    Saved := Points[I];
    Points[I] := Points[J];
    Points[J] := Saved;
  end;
end;

// Otacza punkty sprzed indeksu J okręgiem przez punkty I oraz J.
function EncloseWithTwoPoints(const Points: TPoints; I, J: Integer): TCircle;
var
  K: Integer;
begin
  Result := CreateDiameterCircle(Points[I], Points[J]);
  for K := 0 to J - 1 do
    if not ContainsPoint(Result, Points[K]) then
      Result := CreateCircumcircle(Points[I], Points[J], Points[K]);
end;

// Otacza punkty sprzed indeksu I okręgiem przez punkt I.
function EncloseWithOnePoint(const Points: TPoints; I: Integer): TCircle;
var
  J: Integer;
begin
  Result := CreateDiameterCircle(Points[I], Points[I]);
  for J := 0 to I - 1 do
    if not ContainsPoint(Result, Points[J]) then
      Result := EncloseWithTwoPoints(Points, I, J);
end;

// Zmienia kolejność punktów.
function FindEnclosingCircle(var Points: TPoints; Seed: Integer): TCircle;
var
  I: Integer;
begin
  ShufflePoints(Points, Seed);
  Result := CreateDiameterCircle(Points[0], Points[0]);
  for I := 1 to High(Points) do
    if not ContainsPoint(Result, Points[I]) then
      Result := EncloseWithOnePoint(Points, I);
end;

var
  Points: TPoints;
  Circle: TCircle;
  DX, DY: Double;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Points, Count);
  for I := 0 to Count - 1 do
    Read(Points[I].X, Points[I].Y);

  Circle := FindEnclosingCircle(Points, DefaultSeed);

  DX := Circle.U / (2 * Circle.W);
  DY := Circle.V / (2 * Circle.W);
  WriteLn((Circle.Origin.X + DX):0:4, ' ', (Circle.Origin.Y + DY):0:4);
  WriteLn(Sqrt(DX * DX + DY * DY):0:4);
end.
