' Algorytm sympleks: maksymalizuje cx przy warunkach Ax <= b oraz x >= 0.
' Wejście: n i m, potem n współczynników c oraz m wierszy macierzy [A | b].
' Wyjście: maksimum i wartości zmiennych albo BRAK, albo INF.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

Enum Status
    Optimal
    Infeasible
    Unbounded
End Enum

NotInheritable Class Solution
    Property Status As Status
    Property Value As Double
    Property X As Double()
End Class

' Wiersz m opisuje cel, a kolumna p prawe strony.
NotInheritable Class Tableau
    Private Const Epsilon As Double = 1.0E-9
    Private Const None As Integer = -1

    Private ReadOnly n, m, p As Integer
    Private ReadOnly rows As Double(,)
    Private ReadOnly basis As Integer()

    Sub New(a As Double()(), b As Double(), c As Double())
        n = c.Length
        m = b.Length
        p = n + m
        rows = New Double(m, p) {}
        basis = Enumerable.Range(n, m).ToArray()
        For i As Integer = 0 To m - 1
            For j As Integer = 0 To n - 1
                rows(i, j) = a(i)(j)
            Next
            rows(i, n + i) = 1
            rows(i, p) = b(i)
        Next
        For j As Integer = 0 To n - 1
            rows(m, j) = -c(j)
        Next
    End Sub

    ' Usuwa ujemne prawe strony, o ile warunki nie są sprzeczne.
    Function MakeFeasible() As Boolean
        Do
            Dim row As Integer = FindInfeasibleRow()
            If row = None Then
                Return True
            End If
            Dim column As Integer = FindNegativeColumn(row)
            If column = None Then
                Return False
            End If
            ApplyPivot(row, column)
        Loop
    End Function

    ' Dochodzi do optimum, o ile funkcja celu jest ograniczona.
    Function MaximizeObjective() As Boolean
        Do
            Dim column As Integer = FindNegativeColumn(m)
            If column = None Then
                Return True
            End If
            Dim row As Integer = FindLeavingRow(column)
            If row = None Then
                Return False
            End If
            ApplyPivot(row, column)
        Loop
    End Function

    Function GetSolution() As Solution
        Dim x(n - 1) As Double
        For i As Integer = 0 To m - 1
            If basis(i) < n Then
                x(basis(i)) = rows(i, p)
            End If
        Next
        Return New Solution With {
            .Status = Status.Optimal, .Value = rows(m, p), .X = x
        }
    End Function

    ' Reguła Blanda: najmniejszy numer zmiennej chroni przed zapętleniem.
    Private Function ChooseByBland(best As Integer, row As Integer) As Integer
        Return If(best = None OrElse basis(row) < basis(best), row, best)
    End Function

    Private Function FindNegativeColumn(row As Integer) As Integer
        For j As Integer = 0 To p - 1
            If rows(row, j) < -Epsilon Then
                Return j
            End If
        Next
        Return None
    End Function

    Private Function FindInfeasibleRow() As Integer
        Dim best As Integer = None
        For i As Integer = 0 To m - 1
            If rows(i, p) < -Epsilon Then
                best = ChooseByBland(best, i)
            End If
        Next
        Return best
    End Function

    Private Function FindLeavingRow(column As Integer) As Integer
        Dim best As Integer = None
        Dim minRatio As Double = Double.PositiveInfinity
        For i As Integer = 0 To m - 1
            If rows(i, column) <= Epsilon Then
                Continue For
            End If
            Dim ratio As Double = rows(i, p) / rows(i, column)
            If ratio < minRatio - Epsilon Then
                minRatio = ratio
                best = i
            ElseIf ratio <= minRatio + Epsilon Then
                best = ChooseByBland(best, i)
            End If
        Next
        Return best
    End Function

    Private Sub ApplyPivot(row As Integer, column As Integer)
        Dim pivot As Double = rows(row, column)
        For j As Integer = 0 To p
            rows(row, j) /= pivot
        Next
        For i As Integer = 0 To m
            If i = row Then
                Continue For
            End If
            Dim factor As Double = rows(i, column)
            For j As Integer = 0 To p
                rows(i, j) -= factor * rows(row, j)
            Next
        Next
        basis(row) = column
    End Sub
End Class

Module Program
    Function Simplex(a As Double()(), b As Double(), c As Double()) As Solution
        Dim tableau As New Tableau(a, b, c)
        If Not tableau.MakeFeasible() Then
            Return New Solution With {.Status = Status.Infeasible}
        End If
        If Not tableau.MaximizeObjective() Then
            Return New Solution With {.Status = Status.Unbounded}
        End If
        Return tableau.GetSolution()
    End Function

    Function ReadValues(tokens As Queue(Of String), n As Integer) As Double()
        Dim values(n - 1) As Double
        For j As Integer = 0 To n - 1
            values(j) = Double.Parse(tokens.Dequeue())
        Next
        Return values
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim c As Double() = ReadValues(tokens, n)
        Dim a(m - 1)() As Double
        Dim b(m - 1) As Double
        For i As Integer = 0 To m - 1
            a(i) = ReadValues(tokens, n)
            b(i) = Double.Parse(tokens.Dequeue())
        Next
        Dim solution As Solution = Simplex(a, b, c)
        Select Case solution.Status
            Case Status.Infeasible
                Console.WriteLine("BRAK")
            Case Status.Unbounded
                Console.WriteLine("INF")
            Case Else
                Console.WriteLine($"{solution.Value:F6}")
                Console.WriteLine(String.Join(
                    " ", solution.X.Select(Function(value) $"{value:F6}")))
        End Select
    End Sub
End Module
