' Metoda gradientu prostego: szuka minimum wielomianu dwóch zmiennych.
' Wejście: m, m wyrazów c i j, start x y, współczynnik, dokładność, limit.
' Wyjście: liczba kroków i znaleziony punkt albo BRAK.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Linq

' Wyraz C * x^I * y^J.
Structure Term
    Public C As Double
    Public I As Integer
    Public J As Integer
End Structure

Module Program
    ' Dłuższy gradient uznajemy za rozbieżność, zanim dojdzie do przepełnienia.
    Const DivergenceLimit As Double = 1.0E+9

    ' Przesuwa point do wyniku. Zwraca liczbę kroków albo Nothing.
    Function GradientDescent(
        gradient As Func(Of Double(), Double()), point As Double(),
        learningRate As Double, tolerance As Double, maxSteps As Integer
    ) As Integer?
        For stepCount As Integer = 0 To maxSteps
            Dim g As Double() = gradient(point)
            Dim length = Math.Sqrt(g.Sum(Function(slope) slope * slope))
            If length < tolerance Then
                Return stepCount
            End If
            If length > DivergenceLimit Then
                Exit For
            End If
            For i As Integer = 0 To point.Length - 1
                point(i) -= learningRate * g(i)
            Next
        Next
        Return Nothing
    End Function

    Function ComputeGradient(terms As Term(), point As Double()) As Double()
        Dim x As Double = point(0)
        Dim y As Double = point(1)
        Dim g As Double() = {0, 0}
        For Each term As Term In terms
            ' Wyraz z zerowym wykładnikiem nie zależy od danej zmiennej.
            If term.I > 0 Then
                g(0) += term.C * term.I * x ^ (term.I - 1) * y ^ term.J
            End If
            If term.J > 0 Then
                g(1) += term.C * term.J * x ^ term.I * y ^ (term.J - 1)
            End If
        Next
        Return g
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim m As Integer = Integer.Parse(tokens.Dequeue())
        Dim terms(m - 1) As Term
        For k As Integer = 0 To m - 1
            terms(k).C = Double.Parse(tokens.Dequeue())
            terms(k).I = Integer.Parse(tokens.Dequeue())
            terms(k).J = Integer.Parse(tokens.Dequeue())
        Next
        Dim point As Double() =
            {Double.Parse(tokens.Dequeue()), Double.Parse(tokens.Dequeue())}
        Dim learningRate As Double = Double.Parse(tokens.Dequeue())
        Dim tolerance As Double = Double.Parse(tokens.Dequeue())
        Dim maxSteps As Integer = Integer.Parse(tokens.Dequeue())

        Dim stepCount = GradientDescent(Function(p) ComputeGradient(terms, p),
            point, learningRate, tolerance, maxSteps)

        If stepCount.HasValue Then
            Console.WriteLine(stepCount.Value)
            Console.WriteLine($"{point(0):F6} {point(1):F6}")
        Else
            Console.WriteLine("BRAK")
        End If
    End Sub
End Module
