// Algorytm Cohena-Sutherlanda: obcina odcinki do prostokątnego okna.
// Wejście: n, lewy dolny i prawy górny róg okna, końce n odcinków (pary x y).
// Wyjście: dla każdego odcinka końce widocznej części albo BRAK.
program Main;

{$mode objfpc}{$H+}

type
  TSide = (Left, Right, Bottom, Top);
  // Suma i iloczyn zbiorów odpowiadają operacjom bitowym `or` i `and`.
  TOutcode = set of TSide;

  TPoint = record
    X, Y: Double;
  end;

  TWindow = record
    Min, Max: TPoint;
  end;

function ComputeOutcode(const Window: TWindow; const Point: TPoint): TOutcode;
begin
  Result := [];
  if Point.X < Window.Min.X then
    Include(Result, Left)
  else if Point.X > Window.Max.X then
    Include(Result, Right);
  if Point.Y < Window.Min.Y then
    Include(Result, Bottom)
  else if Point.Y > Window.Max.Y then
    Include(Result, Top);
end;

// Za wybraną prostą leży tylko jeden koniec, więc nie dzielimy przez zero.
function IntersectEdge(const Window: TWindow; const A, B: TPoint;
  Code: TOutcode): TPoint;
begin
  if Code * [Left, Right] <> [] then
  begin
    if Left in Code then
      Result.X := Window.Min.X
    else
      Result.X := Window.Max.X;
    Result.Y := A.Y + (B.Y - A.Y) * (Result.X - A.X) / (B.X - A.X);
  end
  else
  begin
    if Bottom in Code then
      Result.Y := Window.Min.Y
    else
      Result.Y := Window.Max.Y;
    Result.X := A.X + (B.X - A.X) * (Result.Y - A.Y) / (B.Y - A.Y);
  end;
end;

// Jeśli widoczna część istnieje, zapisuje jej końce w P i Q oraz zwraca True.
function ClipSegment(const Window: TWindow; const A, B: TPoint;
  out P, Q: TPoint): Boolean;
var
  CodeP, CodeQ: TOutcode;
begin
  P := A;
  Q := B;
  while True do
  begin
    CodeP := ComputeOutcode(Window, P);
    CodeQ := ComputeOutcode(Window, Q);
    if CodeP + CodeQ = [] then
      Exit(True);
    if CodeP * CodeQ <> [] then
      Exit(False);
    // Liczymy z pierwotnych końców, aby nie gromadzić błędów zaokrągleń.
    if CodeP <> [] then
      P := IntersectEdge(Window, A, B, CodeP)
    else
      Q := IntersectEdge(Window, A, B, CodeQ);
  end;
end;

var
  Window: TWindow;
  A, B, P, Q: TPoint;
  SegmentCount, I: Integer;
begin
  Read(SegmentCount, Window.Min.X, Window.Min.Y, Window.Max.X, Window.Max.Y);
  for I := 1 to SegmentCount do
  begin
    Read(A.X, A.Y, B.X, B.Y);
    if ClipSegment(Window, A, B, P, Q) then
      WriteLn(P.X:0:4, ' ', P.Y:0:4, ' ', Q.X:0:4, ' ', Q.Y:0:4)
    else
      WriteLn('BRAK');
  end;
end.
