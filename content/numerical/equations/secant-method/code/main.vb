' Metoda siecznych: szuka miejsca zerowego wielomianu bez pochodnej.
' Wejście: stopień, współczynniki od najwyższej potęgi, x0, x1, epsilon, delta.
' Wyjście: miejsce zerowe albo BRAK, gdy metoda zawiedzie.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq

Module Program
    Const MaxIterations As Integer = 100

    Function FindRootSecant(
        f As Func(Of Double, Double), x0 As Double, x1 As Double,
        epsilon As Double, delta As Double
    ) As Double?
        Dim y0 As Double = f(x0)
        Dim y1 As Double = f(x1)
        For i As Integer = 1 To MaxIterations
            If y1 = 0 Then
                Return x1
            End If
            ' Sieczna jest pozioma albo nastąpiło przepełnienie.
            If y1 = y0 OrElse Not Double.IsFinite(y1) Then
                Return Nothing
            End If
            Dim secantStep As Double = y1 * (x1 - x0) / (y1 - y0)
            x0 = x1
            y0 = y1
            x1 -= secantStep
            y1 = f(x1)
            ' Stroma sieczna daje mały krok także daleko od miejsca zerowego.
            If Math.Abs(secantStep) <= epsilon AndAlso
                Math.Abs(y1) <= delta Then
                Return x1
            End If
        Next
        Return Nothing
    End Function

    Function EvaluatePolynomial(coefficients As Double(), x As Double) As Double
        Dim value As Double = 0.0
        For Each coefficient As Double In coefficients
            value = value * x + coefficient
        Next
        Return value
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Double() =
            Array.ConvertAll(tokens, Function(token) Double.Parse(token))
        Dim coefficients As Double() = numbers.Skip(1).SkipLast(4).ToArray()
        Dim root As Double? = FindRootSecant(
            Function(x) EvaluatePolynomial(coefficients, x),
            x0:=numbers(numbers.Length - 4),
            x1:=numbers(numbers.Length - 3),
            epsilon:=numbers(numbers.Length - 2),
            delta:=numbers(numbers.Length - 1))
        Console.WriteLine(If(root?.ToString("F10"), "BRAK"))
    End Sub
End Module
