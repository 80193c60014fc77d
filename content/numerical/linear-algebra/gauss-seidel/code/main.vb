' Metody Jacobiego i Gaussa-Seidla: iteracyjnie rozwiązują układ Ax = b.
' Wejście: n, dokładność, limit iteracji, a potem n wierszy macierzy [A | b].
' Wyjście: dla każdej z metod liczba iteracji i niewiadome albo BRAK.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Enum Method
    Jacobi
    GaussSeidel
End Enum

NotInheritable Class Solution
    Property X As Double()
    Property IterationCount As Integer
End Class

Module Program
    ' Większa zmiana oznacza rozbieżność: przerywamy przed przepełnieniem.
    Const DivergenceLimit As Double = 1.0E+100

    Function SolveIteratively(
        method As Method, a As Double(,), b As Double(),
        tolerance As Double, maxIterations As Integer
    ) As Solution
        Dim n As Integer = b.Length
        For i As Integer = 0 To n - 1
            If a(i, i) = 0 Then
                Return Nothing
            End If
        Next
        Dim x(n - 1) As Double
        Dim previous(n - 1) As Double
        ' Jacobi czyta kopię sprzed iteracji, a Gauss-Seidel bieżące x.
        Dim source As Double() = If(method = Method.Jacobi, previous, x)
        For iteration As Integer = 1 To maxIterations
            x.CopyTo(previous, 0)
            Dim maxChange As Double = 0
            For i As Integer = 0 To n - 1
                Dim total As Double = 0
                For j As Integer = 0 To n - 1
                    If j <> i Then
                        total += a(i, j) * source(j)
                    End If
                Next
                x(i) = (b(i) - total) / a(i, i)
                maxChange = Math.Max(maxChange, Math.Abs(x(i) - previous(i)))
                If maxChange > DivergenceLimit Then
                    Return Nothing
                End If
            Next
            If maxChange < tolerance Then
                Return New Solution With {.X = x, .IterationCount = iteration}
            End If
        Next
        Return Nothing
    End Function

    Sub PrintSolution(solution As Solution)
        If solution Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Console.Write(solution.IterationCount)
        For Each value As Double In solution.X
            Console.Write($" {value:F6}")
        Next
        Console.WriteLine()
    End Sub

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim tolerance As Double = Double.Parse(tokens.Dequeue())
        Dim maxIterations As Integer = Integer.Parse(tokens.Dequeue())
        Dim a(n - 1, n - 1) As Double
        Dim b(n - 1) As Double
        For i As Integer = 0 To n - 1
            For j As Integer = 0 To n - 1
                a(i, j) = Double.Parse(tokens.Dequeue())
            Next
            b(i) = Double.Parse(tokens.Dequeue())
        Next
        Dim methods As Method() = [Enum].GetValues(Of Method)()
        For Each method As Method In methods
            PrintSolution(
                SolveIteratively(method, a, b, tolerance, maxIterations))
        Next
    End Sub
End Module
