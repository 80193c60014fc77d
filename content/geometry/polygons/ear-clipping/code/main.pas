// Obcinanie uszu: dzieli wielokąt prosty na trójkąty.
// Wejście: n, a potem n kolejnych wierzchołków x y.
// Wyjście: n - 2 trójek numerów wierzchołków albo BRAK, gdy zabraknie uszu.
program Main;

{$mode objfpc}{$H+}

type
  TPoint = record
    X, Y: Int64;
  end;
  TTriangle = record
    A, B, C: Integer;
  end;
  TPolygon = array of TPoint;
  TTriangles = array of TTriangle;
  TIndexes = array of Integer;

function ComputeCross(const A, B, P: TPoint): Int64;
begin
  Result := (B.X - A.X) * (P.Y - A.Y) - (B.Y - A.Y) * (P.X - A.X);
end;

function IsClockwise(const Polygon: TPolygon): Boolean;
var
  DoubledArea: Int64;
  I: Integer;
begin
  DoubledArea := 0;
  for I := 2 to High(Polygon) do
    Inc(DoubledArea, ComputeCross(Polygon[0], Polygon[I - 1], Polygon[I]));
  Result := DoubledArea < 0;
end;

function IsInTriangle(const A, B, C, P: TPoint): Boolean;
begin
  // Brzeg też się liczy: cięcie nie może przejść przez wierzchołek.
  Result := (ComputeCross(A, B, P) >= 0) and (ComputeCross(B, C, P) >= 0) and
    (ComputeCross(C, A, P) >= 0);
end;

function GetTriangle(const Remaining: TIndexes; I: Integer): TTriangle;
begin
  Result.A := Remaining[(I + High(Remaining)) mod Length(Remaining)];
  Result.B := Remaining[I];
  Result.C := Remaining[(I + 1) mod Length(Remaining)];
end;

function IsEar(const Polygon: TPolygon; const Remaining: TIndexes;
  I: Integer): Boolean;
var
  Triangle: TTriangle;
  A, B, C: TPoint;
  V: Integer;
begin
  Triangle := GetTriangle(Remaining, I);
  A := Polygon[Triangle.A];
  B := Polygon[Triangle.B];
  C := Polygon[Triangle.C];
  if ComputeCross(A, B, C) <= 0 then
    Exit(False);
  for V in Remaining do
    if (V <> Triangle.A) and (V <> Triangle.B) and (V <> Triangle.C) and
      IsInTriangle(A, B, C, Polygon[V]) then
      Exit(False);
  Result := True;
end;

// Zwraca pustą tablicę, gdy zabraknie uszu.
function ClipEars(const Polygon: TPolygon): TTriangles;
var
  Remaining: TIndexes = nil;
  Ears: array of Boolean = nil;
  IsReversed: Boolean;
  I, Previous, Next: Integer;
begin
  SetLength(Remaining, Length(Polygon));
  IsReversed := IsClockwise(Polygon);
  for I := 0 to High(Polygon) do
    if IsReversed then
      Remaining[I] := High(Polygon) - I
    else
      Remaining[I] := I;
  // Flaga Ears[I] dotyczy wierzchołka Remaining[I].
  SetLength(Ears, Length(Polygon));
  for I := 0 to High(Polygon) do
    Ears[I] := IsEar(Polygon, Remaining, I);
  Result := nil;
  while Length(Remaining) >= 3 do
  begin
    I := 0;
    while (I < Length(Ears)) and not Ears[I] do
      Inc(I);
    if I = Length(Ears) then
      Exit(nil);
    Insert(GetTriangle(Remaining, I), Result, Length(Result));
    Delete(Remaining, I, 1);
    Delete(Ears, I, 1);
    // Wynik testu mógł się zmienić tylko u sąsiadów obciętego ucha.
    Previous := (I + High(Remaining)) mod Length(Remaining);
    Next := I mod Length(Remaining);
    Ears[Previous] := IsEar(Polygon, Remaining, Previous);
    Ears[Next] := IsEar(Polygon, Remaining, Next);
  end;
end;

var
  Polygon: TPolygon;
  Triangles: TTriangles;
  Triangle: TTriangle;
  N, I: Integer;
begin
  Read(N);
  SetLength(Polygon, N);
  for I := 0 to N - 1 do
    Read(Polygon[I].X, Polygon[I].Y);
  Triangles := ClipEars(Polygon);
  if Length(Triangles) = 0 then
    WriteLn('BRAK');
  for Triangle in Triangles do
    WriteLn(Triangle.A, ' ', Triangle.B, ' ', Triangle.C);
end.
