// Algorytm Needlemana-Wunscha: najlepsze globalne dopasowanie sekwencji.
// Wejście: punkty za zgodność, niezgodność i przerwę, potem wiersze a i b.
// Wyjście: ocena, a pod nią dwa wiersze dopasowania.
program Main;

{$mode objfpc}{$H+}

uses
  Math, StrUtils;

type
  TScoring = record
    Match, Mismatch, Gap: Integer;
  end;

  TAlignment = record
    Score: Integer;
    Top, Bottom: string;
  end;

procedure AppendColumn(var Alignment: TAlignment; Top, Bottom: Char);
begin
  Alignment.Top := Alignment.Top + Top;
  Alignment.Bottom := Alignment.Bottom + Bottom;
end;

function AlignNeedlemanWunsch(const A, B: string;
  const Scoring: TScoring): TAlignment;
var
  // Scores[I, J] to najwyższa ocena dla prefiksów A[1..I] oraz B[1..J].
  Scores: array of array of Integer = nil;

  function ScoreDiagonal(I, J: Integer): Integer;
  begin
    Result := Scores[I - 1, J - 1] +
      IfThen(A[I] = B[J], Scoring.Match, Scoring.Mismatch);
  end;

var
  I, J: Integer;
begin
  SetLength(Scores, Length(A) + 1, Length(B) + 1);
  for J := 0 to Length(B) do
    Scores[0, J] := J * Scoring.Gap;
  for I := 1 to Length(A) do
  begin
    Scores[I, 0] := I * Scoring.Gap;
    for J := 1 to Length(B) do
      Scores[I, J] := Max(ScoreDiagonal(I, J),
        Max(Scores[I - 1, J], Scores[I, J - 1]) + Scoring.Gap);
  end;

  I := Length(A);
  J := Length(B);
  Result := Default(TAlignment);
  Result.Score := Scores[I, J];
  // Kolumny powstają od końca. Na brzegu tabeli zostają już tylko przerwy.
  while (I > 0) or (J > 0) do
    if (I > 0) and (J > 0) and (Scores[I, J] = ScoreDiagonal(I, J)) then
    begin
      AppendColumn(Result, A[I], B[J]);
      Dec(I);
      Dec(J);
    end
    else if (I > 0) and (Scores[I, J] = Scores[I - 1, J] + Scoring.Gap) then
    begin
      AppendColumn(Result, A[I], '-');
      Dec(I);
    end
    else
    begin
      AppendColumn(Result, '-', B[J]);
      Dec(J);
    end;
  Result.Top := ReverseString(Result.Top);
  Result.Bottom := ReverseString(Result.Bottom);
end;

var
  Scoring: TScoring;
  A, B: string;
  Alignment: TAlignment;
begin
  ReadLn(Scoring.Match, Scoring.Mismatch, Scoring.Gap);
  ReadLn(A);
  ReadLn(B);
  Alignment := AlignNeedlemanWunsch(A, B, Scoring);
  WriteLn(Alignment.Score);
  WriteLn(Alignment.Top);
  WriteLn(Alignment.Bottom);
end.
