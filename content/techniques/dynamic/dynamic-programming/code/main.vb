' Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
' Wejście: n i m, a potem n wierszy po m kosztów.
' Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Module Program
    ' Zwraca koszt najtańszego dojścia do każdego pola.
    Function ComputeCheapestTotals(costs As Long(,)) As Long(,)
        Dim totals As Long(,) = DirectCast(costs.Clone(), Long(,))
        ' Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
        For i As Integer = 0 To costs.GetUpperBound(0)
            For j As Integer = 0 To costs.GetUpperBound(1)
                If i > 0 AndAlso j > 0 Then
                    totals(i, j) += Math.Min(totals(i - 1, j), totals(i, j - 1))
                ElseIf i > 0 Then
                    totals(i, j) += totals(i - 1, j)
                ElseIf j > 0 Then
                    totals(i, j) += totals(i, j - 1)
                End If
            Next
        Next
        Return totals
    End Function

    Function RestoreRoute(totals As Long(,)) As String
        Dim i As Integer = totals.GetUpperBound(0)
        Dim j As Integer = totals.GetUpperBound(1)
        Dim moves As New Stack(Of Char)
        ' Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
        While i > 0 OrElse j > 0
            If j = 0 OrElse
               (i > 0 AndAlso totals(i - 1, j) <= totals(i, j - 1)) Then
                moves.Push("D"c)
                i -= 1
            Else
                moves.Push("P"c)
                j -= 1
            End If
        End While
        Return New String(moves.ToArray())
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim costs(n - 1, m - 1) As Long
        For i As Integer = 0 To n - 1
            For j As Integer = 0 To m - 1
                costs(i, j) = Long.Parse(tokens.Dequeue())
            Next
        Next

        Dim totals As Long(,) = ComputeCheapestTotals(costs)

        Console.WriteLine(totals(n - 1, m - 1))
        Console.WriteLine(RestoreRoute(totals))
    End Sub
End Module
