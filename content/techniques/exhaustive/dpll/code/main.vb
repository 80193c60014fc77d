' Algorytm DPLL: rozstrzyga spełnialność formuły w postaci CNF.
' Wejście: n i m, a potem m klauzul zakończonych zerem; minus to negacja.
' Wyjście: TAK i wartości zmiennych od 1 do n albo NIE.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Module Program
    ' Zwraca literały, które wystarczą do spełnienia formuły.
    Function Dpll(formula As Integer()()) As HashSet(Of Integer)
        If formula.Length = 0 Then Return New HashSet(Of Integer)
        For Each literal In ChooseCandidates(formula)
            Dim model = Dpll(SimplifyFormula(formula, literal))
            If model IsNot Nothing Then
                model.Add(literal)
                Return model
            End If
        Next
        Return Nothing
    End Function

    Private Function ChooseCandidates(formula As Integer()()) As Integer()
        Dim shortest = formula.MinBy(Function(clause) clause.Length)
        ' Klauzula pusta nie daje żadnej możliwości, a jednostkowa tylko jedną.
        If shortest.Length <= 1 Then Return shortest
        Dim literals = formula.SelectMany(Function(clause) clause).ToHashSet()
        For Each literal In literals
            ' Negacji czystego literału nie trzeba próbować.
            If Not literals.Contains(-literal) Then Return {literal}
        Next
        Return {shortest(0), -shortest(0)}
    End Function

    Private Function SimplifyFormula(
        formula As Integer()(), literal As Integer) As Integer()()

        Dim simplified =
            From clause In formula
            Where Not clause.Contains(literal)
            Select Array.FindAll(clause, Function(other) other <> -literal)
        Return simplified.ToArray()
    End Function

    Private Function ReadClause(tokens As Queue(Of String)) As Integer()
        Dim clause As New List(Of Integer)
        Do
            Dim literal = Integer.Parse(tokens.Dequeue())
            If literal = 0 Then Return clause.ToArray()
            clause.Add(literal)
        Loop
    End Function

    Sub Main()
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n = Integer.Parse(tokens.Dequeue())
        Dim m = Integer.Parse(tokens.Dequeue())
        Dim formula(m - 1)() As Integer
        For i = 0 To m - 1
            formula(i) = ReadClause(tokens)
        Next

        Dim model = Dpll(formula)

        If model Is Nothing Then
            Console.WriteLine("NIE")
        Else
            Dim values = From variable In Enumerable.Range(1, n)
                         Select If(model.Contains(variable), 1, 0)
            Console.WriteLine("TAK")
            Console.WriteLine(String.Join(" ", values))
        End If
    End Sub
End Module
